import { formatMajorUnits } from './amounts';
import type { AssistantRequest, ProjectSummary } from './assistant';
import type { ChatContext, ChatRequest } from './schemas';

function summarizeProject(context: ChatContext, currency: string): ProjectSummary {
  return {
    name: context.projectName,
    budget: formatMajorUnits(context.budgetMinor, currency),
    actual: formatMajorUnits(context.actualMinor, currency),
    variance: formatMajorUnits(context.actualMinor - context.budgetMinor, currency),
    items: context.items,
  };
}

/** Converts the totals and computes the variance, because a model's arithmetic is unreliable. */
export function buildAssistantRequest(
  { messageId, context, messages }: ChatRequest,
  currency: string,
): AssistantRequest {
  return {
    messageId,
    currency,
    project: context && summarizeProject(context, currency),
    history: messages.slice(0, -1),
    question: messages.at(-1)?.text ?? '',
  };
}
