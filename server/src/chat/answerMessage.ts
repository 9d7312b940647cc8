import { setTimeout } from 'node:timers/promises';
import type { User } from '../account/user';
import type { Services } from '../services';
import { buildAssistantRequest } from './assistantRequest';
import { sanitizeReply } from './reply';
import { completeReservation, releaseReservation, reserveMessage } from './reservations';
import type { ChatReply, ChatRequest } from './schemas';

const RESERVATION_POLL_INTERVAL_MS = 500;

/** Counts the message only if it returns a new reply. Holds no database connection while it waits. */
export async function answerMessage(
  { assistant, database }: Services,
  user: User,
  chatRequest: ChatRequest,
  signal: AbortSignal,
): Promise<ChatReply> {
  let result = await reserveMessage(database, user, chatRequest.messageId);
  while (result.status === 'blocked') {
    await setTimeout(RESERVATION_POLL_INTERVAL_MS, undefined, { signal });
    result = await reserveMessage(database, user, chatRequest.messageId);
  }
  if (result.status === 'answered') return result.reply;

  try {
    const request = buildAssistantRequest(chatRequest, user.currency);
    const reply = sanitizeReply(await assistant.generateReply(request, signal), request);
    await completeReservation(database, user, result.reservationId, reply);
    return reply;
  } catch (error) {
    await releaseReservation(database, result.reservationId);
    throw error;
  }
}
