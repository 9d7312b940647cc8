import OpenAI, { APIError } from 'openai';
import { z } from 'zod';
import type { AssistantEnv } from '../env';
import { AssistantError, type Assistant, type AssistantOutput } from './assistant';
import { buildUserPrompt, getMaxReplyTokens } from './prompt';
import { suggestionSchema } from './reply';
import { SYSTEM_PROMPT } from './systemPrompt';

const TEMPERATURE = 0.4;

// No length or range keywords: a large maxLength breaks llama.cpp's grammar. sanitizeReply applies the limits.
const OUTPUT_JSON_SCHEMA = z.toJSONSchema(
  z.object({ text: z.string(), suggestions: z.array(suggestionSchema) }),
  // This target writes no $schema keyword.
  { target: 'openapi-3.0' },
);

/** Looser than `OUTPUT_JSON_SCHEMA`, so that one bad suggestion does not fail the reply. */
const outputSchema = z.object({ text: z.string(), suggestions: z.array(z.unknown()).nullish() });

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function parseCompletion(completion: unknown): AssistantOutput {
  const [{ finish_reason: finishReason, message }] = completionSchema.parse(completion).choices;
  if (message.refusal || finishReason === 'content_filter') throw new AssistantError('refusal');
  if (finishReason === 'length') throw new AssistantError('truncated_reply');
  if (!message.content) throw new AssistantError('empty_reply');

  const { text, suggestions } = outputSchema.parse(JSON.parse(message.content));
  return { text, suggestions: suggestions ?? [] };
}

function convertToAssistantError(cause: unknown): AssistantError {
  if (cause instanceof AssistantError) return cause;
  if (cause instanceof SyntaxError || cause instanceof z.ZodError) {
    return new AssistantError('invalid_reply', { cause });
  }
  if (cause instanceof APIError && typeof cause.status === 'number') {
    return new AssistantError(`http_${cause.status}`, { cause });
  }
  return new AssistantError('request_failed', { cause });
}

/** Speaks the OpenAI-compatible chat-completions protocol. Without a model server, every request fails. */
export function createModelAssistant({
  ASSISTANT_BASE_URL: baseURL,
  ASSISTANT_MODEL: model,
  ASSISTANT_API_KEY: apiKey,
  ASSISTANT_CONTEXT_TOKENS: contextTokens,
}: AssistantEnv): Assistant {
  // Given no baseURL, the client would send users' messages to api.openai.com.
  if (!baseURL || !model) {
    return { generateReply: () => Promise.reject(new AssistantError('not_configured')) };
  }

  const client = new OpenAI({
    baseURL,
    // The constructor requires a key, and a null header stops the placeholder from being sent.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    maxRetries: 0,
    // These would default to OPENAI_* variables. Debug logging prints request bodies.
    organization: null,
    project: null,
    logLevel: 'off',
  });

  return {
    async generateReply(request, signal) {
      const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model,
        messages: [
          { role: 'system', content: SYSTEM_PROMPT },
          { role: 'user', content: buildUserPrompt(request, contextTokens) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: OUTPUT_JSON_SCHEMA },
        },
        // Ollama documents max_tokens, not the newer max_completion_tokens.
        max_tokens: getMaxReplyTokens(contextTokens),
        temperature: TEMPERATURE,
      };
      try {
        return parseCompletion(await client.chat.completions.create(body, { signal }));
      } catch (error) {
        throw convertToAssistantError(error);
      }
    },
  };
}
