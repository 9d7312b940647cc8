import { expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtpServer';
import { createSmtpMailer } from './mailer';

const SENDER = 'Lintel <no-reply@example.com>';
const MESSAGE = { to: 'owner@example.com', subject: 'Reset', text: 'Your code is 12345678' };

it('delivers the message over SMTP', async () => {
  const { messages, smtpUrl } = await startSmtpServer();

  await createSmtpMailer(smtpUrl, SENDER).sendMail(MESSAGE);

  expect(messages).toEqual([
    {
      sender: 'no-reply@example.com',
      recipients: [MESSAGE.to],
      content: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

it('rejects when the server refuses the credentials', async () => {
  const { smtpUrl } = await startSmtpServer();
  const mailer = createSmtpMailer(smtpUrl.replace('secret', 'wrong'), SENDER);

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
