import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createRecordingLogger } from '../../test/logger';
import { createTestServer, TEST_PASSWORD } from '../../test/server';
import { resetCodes } from '../db/accounts';

const NEW_PASSWORD = 'a new password';
const database = await createTestDatabase();

async function createResetFixture() {
  const sendMail = vi.fn();
  const { logger, lines: logLines } = createRecordingLogger();
  const { getSyncStatus, sendRequest, services, signUp } = createTestServer(database, {
    logger,
    mailer: { sendMail },
  });
  const { token, user } = await signUp();
  const postAuth = (path, body) =>
    sendRequest('POST', `/auth/${path}`, { body: { email: user.email, ...body } });
  const confirmCode = (code) => postAuth('reset-confirm', { code, password: NEW_PASSWORD });

  async function requestCode() {
    await postAuth('reset-request', {});
    await services.backgroundTasks.waitUntilIdle();
    return sendMail.mock.lastCall[0].text.match(/\d{8}/)[0];
  }

  function confirmWrongCodes(code, attemptCount) {
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    return Promise.all(Array.from({ length: attemptCount }, () => confirmCode(wrongCode)));
  }

  return {
    confirmCode,
    confirmWrongCodes,
    getSyncStatus,
    logLines,
    postAuth,
    requestCode,
    sendMail,
    services,
    token,
    user,
  };
}

afterEach(() => vi.useRealTimers());

describe('POST /auth/reset-request', () => {
  it("mails the code to the account's address", async () => {
    const { requestCode, sendMail, user } = await createResetFixture();

    await requestCode();

    expect(sendMail).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ to: user.email }));
  });

  it('responds with 204 and sends no mail for an unknown address', async () => {
    const { postAuth, sendMail, services } = await createResetFixture();

    const response = await postAuth('reset-request', { email: 'unknown@example.com' });
    await services.backgroundTasks.waitUntilIdle();

    expect(response.status).toBe(204);
    expect(sendMail).not.toHaveBeenCalled();
  });

  it('responds without waiting for SMTP', async () => {
    const { postAuth, sendMail } = await createResetFixture();
    sendMail.mockReturnValue(new Promise(() => {}));

    expect((await postAuth('reset-request', {})).status).toBe(204);
    await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), 30_000);
  });

  it('logs an SMTP failure', async () => {
    const { logLines, requestCode, sendMail } = await createResetFixture();
    sendMail.mockRejectedValue(Object.assign(new Error('Invalid login'), { code: 'EAUTH' }));

    await requestCode();

    expect(logLines.join()).toContain('EAUTH');
  });

  it('does not store the code', async () => {
    const { requestCode } = await createResetFixture();

    const code = await requestCode();

    expect(JSON.stringify(await database.select().from(resetCodes))).not.toContain(code);
  });

  it('invalidates the previous code', async () => {
    const { confirmCode, requestCode } = await createResetFixture();
    const previousCode = await requestCode();

    await requestCode();

    expect((await confirmCode(previousCode)).body.error.code).toBe('invalid_code');
  });
});

describe('POST /auth/reset-confirm', () => {
  it('replaces the password', async () => {
    const { confirmCode, postAuth, requestCode } = await createResetFixture();

    await confirmCode(await requestCode());

    expect((await postAuth('login', { password: TEST_PASSWORD })).status).toBe(401);
    expect((await postAuth('login', { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('ends every session', async () => {
    const { confirmCode, getSyncStatus, requestCode, token } = await createResetFixture();

    await confirmCode(await requestCode());

    expect(await getSyncStatus(token)).toBe(401);
  });

  it('accepts a code that contains spaces', async () => {
    const { confirmCode, requestCode } = await createResetFixture();
    const code = await requestCode();

    expect((await confirmCode(`${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(204);
  });

  it('accepts a code once among parallel requests', async () => {
    const { confirmCode, requestCode } = await createResetFixture();
    const code = await requestCode();

    const responses = await Promise.all([code, code, code].map(confirmCode));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400, 400]);
  });

  it.each([
    [204, 29],
    [400, 30],
  ])('responds with %i after %i minutes', async (expectedStatus, minuteCount) => {
    const { confirmCode, requestCode } = await createResetFixture();
    const code = await requestCode();

    vi.setSystemTime(Date.now() + minuteCount * 60_000);

    expect((await confirmCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [204, 4],
    [400, 5],
  ])('responds with %i after %i wrong codes', async (expectedStatus, attemptCount) => {
    const { confirmCode, confirmWrongCodes, requestCode } = await createResetFixture();
    const code = await requestCode();

    await confirmWrongCodes(code, attemptCount);

    expect((await confirmCode(code)).status).toBe(expectedStatus);
  });

  it('checks exactly five of many parallel attempts', async () => {
    const { confirmWrongCodes, requestCode, user } = await createResetFixture();

    await confirmWrongCodes(await requestCode(), 12);

    expect(await database.select().from(resetCodes)).toContainEqual(
      expect.objectContaining({ userId: user.id, attemptCount: 5 }),
    );
  });

  it("refuses another account's code", async () => {
    const [first, second] = [await createResetFixture(), await createResetFixture()];

    expect((await second.confirmCode(await first.requestCode())).status).toBe(400);
  });

  it('answers a wrong code and an unknown address alike', async () => {
    const { confirmWrongCodes, postAuth, requestCode } = await createResetFixture();
    const code = await requestCode();

    const [{ status, body }] = await confirmWrongCodes(code, 1);
    const unknownAddress = await postAuth('reset-confirm', {
      email: 'unknown@example.com',
      code,
      password: NEW_PASSWORD,
    });

    expect(unknownAddress).toMatchObject({ status, body });
  });
});
