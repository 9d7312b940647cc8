import type { ChatContextItem, ChatTurn } from './schemas';

/** The amounts are decimal strings in major units, such as "1250.50". */
export interface ProjectSummary {
  name: string;
  budget: string;
  actual: string;
  /** `actual` minus `budget`. */
  variance: string;
  items: ChatContextItem[];
}

export interface AssistantRequest {
  /** Equal for every attempt at one message. */
  messageId: string;
  currency: string;
  project: ProjectSummary | null;
  /** The messages before `question`, oldest first. */
  history: ChatTurn[];
  question: string;
}

/** Untrusted until it has passed through `sanitizeReply`. */
export interface AssistantOutput {
  text: string;
  /** Each should be `{title, kind, budget}`, with `budget` in major units. */
  suggestions: unknown[];
}

export interface Assistant {
  /** Must reject as soon as `signal` aborts. */
  generateReply(request: AssistantRequest, signal: AbortSignal): Promise<AssistantOutput>;
}

type AssistantErrorCode =
  | 'not_configured'
  | 'request_failed'
  | `http_${number}`
  | 'refusal'
  | 'truncated_reply'
  | 'empty_reply'
  | 'invalid_reply';

/** The logger omits error messages, so `code` carries the cause. */
export class AssistantError extends Error {
  override readonly name = 'AssistantError';

  constructor(
    readonly code: AssistantErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The assistant failed with code "${code}".`, options);
  }
}
