import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer, RecipientRejectedError } from './mailer';

const EMAIL = { to: 'mia@example.com', subject: 'Hi', text: 'Hi', html: 'Hi' };

/** Returns a mailer whose server answers every RCPT TO with `responseCode`. */
async function createRefusedMailer(responseCode) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('Refused'), { responseCode })),
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(server, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${server.address().port}`;
  return createSmtpMailer(smtpUrl, 'hello@example.com');
}

it('reports an unknown mailbox as a rejected recipient', async () => {
  const mailer = await createRefusedMailer(550);

  await expect(mailer.sendEmail(EMAIL)).rejects.toBeInstanceOf(
    RecipientRejectedError,
  );
});

it.each([451, 554])(
  'does not fault the recipient for reply %i',
  async (responseCode) => {
    const mailer = await createRefusedMailer(responseCode);

    await expect(mailer.sendEmail(EMAIL)).rejects.not.toBeInstanceOf(
      RecipientRejectedError,
    );
  },
);
