import type { AssistantRequest } from './assistant';
import type { ChatContextItem, ChatTurn } from './schemas';
import { SYSTEM_PROMPT } from './systemPrompt';
import { estimateTokenCount, truncateText } from './text';

const CHAT_TEMPLATE_TOKENS = 64;
const MAX_REPLY_TOKENS = 2_048;
// Each truncation pass removes at least a tenth, which bounds the number of passes.
const MAX_TRUNCATION_RATIO = 0.9;

/** The part of the context that is kept free for the reply. */
export function getMaxReplyTokens(contextTokens: number): number {
  return Math.min(Math.floor(contextTokens / 4), MAX_REPLY_TOKENS);
}

/** Escapes "<", so that a control token in user text, such as <|im_start|>, is not tokenized as one. */
function serializeData(data: unknown): string {
  return JSON.stringify(data).replaceAll('<', '\\u003c');
}

function estimateDataTokens(data: unknown): number {
  return estimateTokenCount(serializeData(data));
}

function truncateTextToTokens(text: string, maxTokens: number): string {
  let result = text;
  while (result.length > 1 && estimateDataTokens(result) > maxTokens) {
    const ratio = Math.min(maxTokens / estimateDataTokens(result), MAX_TRUNCATION_RATIO);
    result = truncateText(result, Math.max(1, Math.floor(result.length * ratio)));
  }
  return result;
}

/** Returns the longest prefix of `elements` that fits `maxTokens`, counting a separator for each. */
function takePrefixWithinTokens<Element>(elements: Element[], maxTokens: number): Element[] {
  let tokenCount = 0;
  for (const [index, element] of elements.entries()) {
    tokenCount += estimateDataTokens(element) + 1;
    if (tokenCount > maxTokens) return elements.slice(0, index);
  }
  return elements;
}

/** Keeps the newest messages. A long one is truncated, so that it cannot displace all the others. */
function trimHistory(history: ChatTurn[], maxTokens: number): ChatTurn[] {
  if (estimateDataTokens(history) <= maxTokens) return history;
  const messages = history.map(({ role, text }) => ({
    role,
    text: truncateTextToTokens(text, maxTokens / 2),
  }));
  return takePrefixWithinTokens(messages.toReversed(), maxTokens).toReversed();
}

function serializeInput(
  { currency, project }: AssistantRequest,
  { items, history, question }: { items: ChatContextItem[]; history: ChatTurn[]; question: string },
): string {
  return serializeData({
    currency,
    project: project && { ...project, items, omittedItemCount: project.items.length - items.length },
    history,
    question,
  });
}

/**
 * Returns the user message: one JSON object that fits `contextTokens` beside the system prompt and
 * the reply. The history is part of it because some chat templates reject turns that do not
 * alternate, as after a failed message.
 */
export function buildUserPrompt(request: AssistantRequest, contextTokens: number): string {
  let remainingTokens =
    contextTokens -
    getMaxReplyTokens(contextTokens) -
    CHAT_TEMPLATE_TOKENS -
    estimateTokenCount(SYSTEM_PROMPT) -
    estimateTokenCount(serializeInput(request, { items: [], history: [], question: '' }));

  const question = truncateTextToTokens(request.question, remainingTokens);
  remainingTokens -= estimateDataTokens(question);

  // The items and the history get half each, and either may use what the other leaves.
  const allItems = request.project?.items ?? [];
  const reservedItemTokens = estimateDataTokens(takePrefixWithinTokens(allItems, remainingTokens / 2));
  const history = trimHistory(request.history, remainingTokens - reservedItemTokens);
  const items = takePrefixWithinTokens(allItems, remainingTokens - estimateDataTokens(history));

  return serializeInput(request, { items, history, question });
}
