import { jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';

/** Copies of the assistant replies that users reported, so that a review reads no other message. */
export const replyReports = pgTable(
  'reply_reports',
  {
    userId: createUserIdColumn('user_id'),
    replyId: uuid('reply_id').notNull(),
    text: text('text').notNull(),
    suggestedTasks: jsonb('suggested_tasks'),
    reportedAt: timestamp('reported_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.replyId] })],
);
