import { MAX_SENT_MESSAGE_COUNT } from '../../lib/api/fieldLimits';

export const PRIVACY_NOTICE_TITLE = 'What the assistant sees';

export function describeSentData(projectId: string | null): string {
  const messages = `the last ${MAX_SENT_MESSAGE_COUNT} messages here`;
  const sentData =
    projectId === null
      ? `Only your currency and ${messages}, and nothing about your homes or projects.`
      : `Only this project’s name, its item titles and kinds, its budget and actual totals, your currency and ${messages}.`;
  return `${sentData} Replies come from an AI model and can be wrong.`;
}
