import { ApiError } from '../http/errors';

// No code maps to 401, which signs the app out.
const STATUS_BY_CODE = {
  purchase_invalid: 422,
  purchase_refunded: 422,
  purchase_pending: 409,
  purchase_owned_by_another_account: 409,
  store_unavailable: 503,
  store_not_configured: 503,
} as const;

export class BillingError extends ApiError {
  constructor(code: keyof typeof STATUS_BY_CODE, message: string, cause?: unknown) {
    super(STATUS_BY_CODE[code], code, message);
    this.cause = cause;
  }
}
