import { z } from '@hono/zod-openapi';
import {
  chatMessageFieldsSchema,
  idSchema,
  itemFieldsSchema,
  projectFieldsSchema,
  type suggestedTaskSchema,
} from '../sync/fieldSchemas';

const MAX_MESSAGE_COUNT = 20;
// This many titles of 120 three-byte characters still fit the 4 MB body limit.
const MAX_CONTEXT_ITEM_COUNT = 10_000;

/** Unlike a single amount, a total has no maximum. */
const totalMinorSchema = z.int().min(0);

const contextItemSchema = itemFieldsSchema.pick({ title: true, kind: true }).openapi('ChatContextItem');

const chatContextSchema = z
  .object({
    projectName: projectFieldsSchema.shape.name,
    items: z
      .array(contextItemSchema)
      .max(MAX_CONTEXT_ITEM_COUNT)
      .openapi({ description: 'The model sees as many as fit its context, from the first.' }),
    budgetMinor: totalMinorSchema,
    actualMinor: totalMinorSchema,
  })
  .openapi('ChatContext');

const chatTurnSchema = chatMessageFieldsSchema.pick({ role: true, text: true }).openapi('ChatTurn');

function endsWithQuestion(messages: ChatTurn[]): boolean {
  const lastMessage = messages.at(-1);
  return lastMessage?.role === 'user' && lastMessage.text.trim() !== '';
}

export const chatRequestSchema = z
  .object({
    messageId: idSchema.openapi({ description: 'The id of the last message. A retry repeats it.' }),
    context: z.union([chatContextSchema, z.null()]),
    messages: z
      .array(chatTurnSchema)
      .min(1)
      .max(MAX_MESSAGE_COUNT)
      .refine(endsWithQuestion, 'the last message must have the role "user" and a text')
      .openapi({ description: 'Oldest first. The last one is the user message to answer.' }),
  })
  .openapi('ChatRequest');

export const chatReplySchema = chatMessageFieldsSchema
  .pick({ text: true, suggestedTasks: true })
  .openapi('ChatReply');

export const replyReportSchema = z
  .object({ replyId: idSchema.openapi({ description: 'The id of a synced assistant message.' }) })
  .openapi('ReplyReport');

export type ChatContext = z.infer<typeof chatContextSchema>;
export type ChatContextItem = z.infer<typeof contextItemSchema>;
export type ChatTurn = z.infer<typeof chatTurnSchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatReply = z.infer<typeof chatReplySchema>;
export type SuggestedTask = z.infer<typeof suggestedTaskSchema>;
