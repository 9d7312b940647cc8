import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { BillingError } from '../billing/errors';
import { rateLimitCounters } from '../db/accounts';
import { createRateLimiter } from './rateLimiter';

const LIMIT = { maxPerAddress: 1, maxPerEmail: 1, windowSeconds: 600 };
const LIMITS = {
  signUp: LIMIT,
  logIn: LIMIT,
  requestPasswordReset: LIMIT,
  confirmPasswordReset: LIMIT,
  verifyPurchase: LIMIT,
};
const database = await createTestDatabase();

/** Each attempt goes to a new app instance, so only PostgreSQL can hold the counters. */
async function sendAttempt({
  path = '/auth/login',
  email = `${crypto.randomUUID()}@example.com`,
  remoteAddress = '192.0.2.1',
  forwardedFor = '',
  trustedProxyCount = 0,
} = {}) {
  const rateLimiter = createRateLimiter(database, LIMITS);
  const { sendRequest, services } = createTestServer(database, { rateLimiter, trustedProxyCount });
  const response = await sendRequest('POST', path, {
    body: { email, password: TEST_PASSWORD, currency: 'USD', code: '00000000' },
    headers: { 'X-Forwarded-For': forwardedFor },
    remoteAddress,
  });
  await services.backgroundTasks.waitUntilIdle();
  return response;
}

beforeEach(() => database.delete(rateLimitCounters));
afterEach(() => vi.useRealTimers());

describe.each(['/auth/signup', '/auth/login', '/auth/reset-request', '/auth/reset-confirm'])('%s', (path) => {
  it('limits one client address across e-mail addresses', async () => {
    await sendAttempt({ path });

    expect((await sendAttempt({ path })).status).toBe(429);
  });

  it('limits one e-mail address across client addresses', async () => {
    const email = `${crypto.randomUUID()}@example.com`;
    await sendAttempt({ path, email });

    expect((await sendAttempt({ path, email: email.toUpperCase(), remoteAddress: '192.0.2.2' })).status).toBe(
      429,
    );
  });
});

describe('/billing/verify', () => {
  function createVerificationFixture() {
    const verifyPurchase = vi.fn().mockRejectedValue(new BillingError('purchase_pending', 'Not paid yet.'));
    const { sendRequest, signUp } = createTestServer(database, {
      rateLimiter: createRateLimiter(database, LIMITS),
      stores: { android: { verifyPurchase } },
    });
    const body = { platform: 'android', purchaseToken: 'token' };
    const sendVerification = ({ token }, remoteAddress) =>
      sendRequest('POST', '/billing/verify', { token, body, remoteAddress });
    return { sendVerification, signUp, verifyPurchase };
  }

  it('limits one client address across accounts', async () => {
    const { sendVerification, signUp } = createVerificationFixture();
    await sendVerification(await signUp(), '192.0.2.1');

    expect((await sendVerification(await signUp(), '192.0.2.1')).status).toBe(429);
  });

  it('limits one account across client addresses', async () => {
    const { sendVerification, signUp } = createVerificationFixture();
    const account = await signUp();
    await sendVerification(account, '192.0.2.1');

    expect((await sendVerification(account, '192.0.2.2')).status).toBe(429);
  });

  it('does not call the store past the limit', async () => {
    const { sendVerification, signUp, verifyPurchase } = createVerificationFixture();
    const account = await signUp();
    await sendVerification(account, '192.0.2.1');

    await sendVerification(account, '192.0.2.1');

    expect(verifyPurchase).toHaveBeenCalledOnce();
  });
});

it('sends the remaining window as Retry-After', async () => {
  vi.setSystemTime('2030-01-01T00:00:00Z');
  await sendAttempt();

  vi.setSystemTime('2030-01-01T00:01:00Z');

  expect((await sendAttempt()).headers.get('Retry-After')).toBe('540');
});

it('allows attempts again after the window', async () => {
  await sendAttempt();

  vi.setSystemTime(Date.now() + LIMIT.windowSeconds * 1000);

  expect((await sendAttempt()).status).toBe(401);
});

it('does not count a successful sign-in against the e-mail address', async () => {
  const { email } = (await createTestServer(database).signUp()).user;
  await sendAttempt({ email });

  expect((await sendAttempt({ email, remoteAddress: '192.0.2.2' })).status).toBe(200);
});

describe('client address', () => {
  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await sendAttempt({ forwardedFor: '198.51.100.1' });

    expect((await sendAttempt({ forwardedFor: '198.51.100.2' })).status).toBe(429);
  });

  it('ignores the entries that precede those of the trusted proxy', async () => {
    await sendAttempt({ trustedProxyCount: 1, forwardedFor: '198.51.100.1, 203.0.113.9' });

    const response = await sendAttempt({ trustedProxyCount: 1, forwardedFor: '198.51.100.2, 203.0.113.9' });

    expect(response.status).toBe(429);
  });

  it('distinguishes clients behind the trusted proxies', async () => {
    await sendAttempt({ trustedProxyCount: 2, forwardedFor: '198.51.100.1, 203.0.113.9' });

    const response = await sendAttempt({ trustedProxyCount: 2, forwardedFor: '198.51.100.2, 203.0.113.9' });

    expect(response.status).toBe(401);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    await sendAttempt({ remoteAddress: '2001:db8::1' });

    expect((await sendAttempt({ remoteAddress: '2001:db8::ffff:2' })).status).toBe(429);
  });

  it('distinguishes IPv4 clients on a dual-stack socket', async () => {
    await sendAttempt({ remoteAddress: '::ffff:192.0.2.1' });

    expect((await sendAttempt({ remoteAddress: '::ffff:192.0.2.2' })).status).toBe(401);
  });
});
