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

/** Returns a mailer whose server answers every RCPT TO with `responseCode` and `text`. */
function createRefusedMailer(responseCode, text) {
  return createMailer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(text), { responseCode })),
  });
}

it.each([
  [550, '5.1.1 User unknown'],
  [553, '5.1.3 Not a valid address'],
  [501, 'Bad recipient address syntax'],
])('faults the recipient for reply %i %s', async (responseCode, text) => {
  const mailer = await createRefusedMailer(responseCode, text);

  await expect(mailer.sendEmail(EMAIL)).rejects.toBeInstanceOf(
    RecipientRejectedError,
  );
});

it.each([
  [450, '4.1.1 Unverified address'],
  [550, '5.7.1 Relaying denied'],
  [550, 'Relay not permitted'],
  [553, '5.7.1 Sender address rejected'],
  [554, '5.7.1 Relay access denied'],
])(
  'does not fault the recipient for reply %i %s',
  async (responseCode, text) => {
    const mailer = await createRefusedMailer(responseCode, text);

    await expect(mailer.sendEmail(EMAIL)).rejects.not.toBeInstanceOf(
      RecipientRejectedError,
    );
  },
);

it('keeps only the status codes of a reply that quotes the address', async () => {
  const mailer = await createRefusedMailer(451, `4.7.1 <${EMAIL.to}> refused`);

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
