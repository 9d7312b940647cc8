import { z } from 'zod';
import { suggestedTaskSchema } from '../sync/fieldSchemas';
import { rescaleFields } from '../sync/rescale';
import { convertToMinorUnits } from './amounts';
import { AssistantError, type AssistantOutput, type AssistantRequest } from './assistant';
import { chatReplySchema, type ChatContextItem, type ChatReply, type SuggestedTask } from './schemas';
import { truncateText } from './text';

export const MAX_SUGGESTION_COUNT = 12;

export const suggestionSchema = z.object({
  title: z.string(),
  kind: suggestedTaskSchema.shape.kind,
  budget: z.number(),
});

/** Removes the characters that PostgreSQL cannot store, and truncates to the length that `schema` allows. */
function sanitizeText(text: string, schema: z.ZodString): string {
  return truncateText(text.replace(/[\0\p{Surrogate}]/gu, '').trim(), schema.maxLength ?? Infinity);
}

function isValidTask(task: unknown): task is SuggestedTask {
  return suggestedTaskSchema.safeParse(task).success;
}

function convertSuggestion(suggestion: unknown, currency: string): SuggestedTask | undefined {
  const { data } = suggestionSchema.safeParse(suggestion);
  if (!data) return undefined;
  return {
    title: sanitizeText(data.title.replace(/\s+/g, ' '), suggestedTaskSchema.shape.title),
    kind: data.kind,
    budgetMinor: convertToMinorUnits(data.budget, currency),
  };
}

/** Includes the kind, because the task "Paint" and the material "Paint" are different items. */
function getDuplicateKey({ title, kind }: ChatContextItem): string {
  const words = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Punctuation}]+/gu, ' ')
    .trim();
  return `${kind}:${words}`;
}

function removeDuplicates(tasks: SuggestedTask[], existingItems: ChatContextItem[]): SuggestedTask[] {
  const seenKeys = new Set(existingItems.map(getDuplicateKey));
  const uniqueTasks: SuggestedTask[] = [];
  for (const task of tasks) {
    const key = getDuplicateKey(task);
    if (!seenKeys.has(key)) uniqueTasks.push(task);
    seenKeys.add(key);
  }
  return uniqueTasks;
}

function buildReply(text: string, tasks: SuggestedTask[]): ChatReply {
  return { text, suggestedTasks: tasks.length > 0 ? tasks : null };
}

/** Returns a reply that fits a `chatMessage` record and whose suggestions can each become a new item. */
export function sanitizeReply(output: AssistantOutput, { currency, project }: AssistantRequest): ChatReply {
  const text = sanitizeText(output.text, chatReplySchema.shape.text);
  if (text === '') throw new AssistantError('empty_reply');

  const tasks = output.suggestions
    .map((suggestion) => convertSuggestion(suggestion, currency))
    .filter(isValidTask);
  return buildReply(text, removeDuplicates(tasks, project?.items ?? []).slice(0, MAX_SUGGESTION_COUNT));
}

/** Keeps each budget's face value, as a currency change does, and drops those that pass the maximum. */
export function rescaleReply(reply: ChatReply, fromCurrency: string, toCurrency: string): ChatReply {
  const { suggestedTasks } = rescaleFields('chatMessage', reply, fromCurrency, toCurrency);
  return buildReply(reply.text, Array.isArray(suggestedTasks) ? suggestedTasks.filter(isValidTask) : []);
}
