import { index, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import type { ChatReply } from '../chat/schemas';
import { createUserIdColumn } from './accounts';

/** A row is a reservation while `reply` is null, and a stored reply afterwards. Expired rows are ignored. */
export const chatRequests = pgTable(
  'chat_requests',
  {
    /** Differs between attempts at one message, so a late attempt cannot complete or release its successor. */
    id: uuid('id').primaryKey(),
    userId: createUserIdColumn('user_id'),
    messageId: uuid('message_id').notNull(),
    /** The currency of the amounts in `reply`. */
    currency: text('currency').notNull(),
    reply: jsonb('reply').$type<ChatReply>(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    unique('chat_requests_user_id_message_id_unique').on(table.userId, table.messageId),
    index('chat_requests_expires_at_index').on(table.expiresAt),
  ],
);
