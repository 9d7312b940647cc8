import { once } from 'node:events';
import { AssistantError, type Assistant } from '../src/chat/assistant';
import { buildSampleReply } from './sampleReplies';

const FAULT_PATTERN = /\[(fail|timeout)( once)?\]/;

/**
 * Replies with samples. A message that contains [fail], [timeout], [fail once] or [timeout once]
 * triggers that fault. "Once" is per `messageId`, so parallel tests can send the same text.
 */
export function createFakeAssistant(): Assistant {
  const failedMessageIds = new Set<string>();

  return {
    async generateReply(request, signal) {
      const [, fault, onceSuffix] = FAULT_PATTERN.exec(request.question) ?? [];
      if (!fault || (onceSuffix && failedMessageIds.has(request.messageId))) return buildSampleReply(request);

      failedMessageIds.add(request.messageId);
      if (fault === 'timeout' && !signal.aborted) await once(signal, 'abort');
      throw new AssistantError('request_failed');
    },
  };
}
