import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer, RecipientRejectedError } from './mailer';

const EMAIL = { to: 'mia@example.com', subject: 'Hi', text: 'Hi', html: 'Hi' };

async function createMailer(smtpHandlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...smtpHandlers,
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(server, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${server.address().port}`;
  return createSmtpMailer(smtpUrl, 'hello@example.com');
}

/** Returns a mailer whose server answers every RCPT TO with `responseCode`. */
function createRefusedMailer(responseCode) {
  return createMailer({
    onRcptTo({ address }, _session, callback) {
      const error = new Error(`4.7.1 <${address}> refused`);
      callback(Object.assign(error, { responseCode }));
    },
  });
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

it('keeps only the status codes of a reply that quotes the address', async () => {
  const mailer = await createRefusedMailer(451);

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(
    /^The server at SMTP_URL answered RCPT TO with 451 4.7.1$/,
  );
});

it('fails if the server does not reply within replyTimeoutMs', async () => {
  const mailer = await createMailer({ onData: (stream) => stream.resume() });

  await expect(mailer.sendEmail(EMAIL, 1)).rejects.toThrow('Timeout');
});

it('drops the text of a reply that can quote the email', async () => {
  const mailer = await createMailer({
    onData: (stream, _session, callback) =>
      stream.resume().on('end', () => callback(new Error('Spam: Hi'))),
  });

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(
    /^The server at SMTP_URL answered DATA with 450$/,
  );
});
