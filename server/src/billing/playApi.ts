import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import { BillingError } from './errors';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const DEFAULT_TIMEOUT_MS = 7_000;

const errorBodySchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

interface PlayApiOptions {
  clientEmail: string;
  privateKey: string;
  /** Sends every request, including those for an access token. */
  fetchImplementation: typeof fetch;
  timeoutMs?: number;
}

export interface PlayApi {
  /** Throws a `BillingError` for every failure. */
  getResource<Schema extends z.ZodType>(path: string, schema: Schema): Promise<z.output<Schema>>;
}

/** A socket error must not reach the error handler, which would report it as a database outage. */
function convertToBillingError(error: unknown): BillingError {
  if (!(error instanceof gaxios.GaxiosError) || !error.response) {
    return new BillingError('store_unavailable', 'Google Play sent no valid response.', error);
  }

  const { status } = error.response;
  const isAccessTokenRequest = !error.config.url.href.startsWith(API_URL);
  const reason = errorBodySchema.safeParse(error.response.data).data?.error.errors[0]?.reason;
  if (status === 401 || status === 403 || (isAccessTokenRequest && status === 400)) {
    return new BillingError('store_not_configured', 'Google refused the service account.', error);
  }
  if (reason === 'applicationNotFound') {
    return new BillingError(
      'store_not_configured',
      'Google Play has no app with this APPLICATION_ID.',
      error,
    );
  }
  if (!isAccessTokenRequest && [400, 404, 410].includes(status)) {
    return new BillingError(
      'purchase_invalid',
      `Google Play rejected the token: ${reason ?? status}.`,
      error,
    );
  }
  return new BillingError('store_unavailable', `Google Play responded with status ${status}.`, error);
}

export function createPlayApi(options: PlayApiOptions): PlayApi {
  const { clientEmail, privateKey, fetchImplementation, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  // Unlike GoogleAuth, JWT never searches the environment or a metadata server for credentials.
  const client = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [OAUTH_SCOPE],
    // Retries would outlast the app's own request timeout.
    transporterOptions: { fetchImplementation, timeout: timeoutMs, retryConfig: { retry: 0 } },
  });

  return {
    async getResource(path, schema) {
      try {
        const response = await client.request<unknown>({ url: `${API_URL}/${path}` });
        return schema.parse(response.data);
      } catch (error) {
        throw convertToBillingError(error);
      }
    },
  };
}
