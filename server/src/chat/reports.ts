import { and, eq } from 'drizzle-orm';
import { lockUser } from '../account/user';
import type { Database } from '../db/client';
import { chatMessages } from '../db/records';
import { replyReports } from '../db/replyReports';
import { ApiError } from '../http/errors';

/** Copies a synced reply for the operator. The account's record limit therefore also bounds its reports. */
export async function reportReply(database: Database, userId: string, replyId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const [reply] = await transaction
      .select({ text: chatMessages.text, suggestedTasks: chatMessages.suggestedTasks })
      .from(chatMessages)
      .where(
        and(
          eq(chatMessages.ownerId, userId),
          eq(chatMessages.id, replyId),
          eq(chatMessages.role, 'assistant'),
        ),
      );
    if (!reply) throw new ApiError(404, 'not_found', 'replyId: the account has no such assistant message');

    await transaction
      .insert(replyReports)
      .values({ userId, replyId, ...reply })
      .onConflictDoNothing();
  });
}
