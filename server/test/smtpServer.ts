import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server for the current test. It accepts the password `secret`. */
export async function startSmtpServer() {
  const messages: { sender: string; recipients: string[]; content: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'secret' ? callback(null, { user: username }) : callback(new Error('Invalid password')),
    async onData(stream, { envelope }, callback) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { messages, smtpUrl: `smtp://lintel:secret@127.0.0.1:${smtpServer.server.address().port}` };
}
