import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. `replies` holds refusals by recipient. */
export async function openMailbox() {
  const mailbox = { mails: [], refusing: false, replies: {} };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(mailbox.refusing ? new Error(`No mail for ${address}`) : mailbox.replies[address]),
    onData: (stream, _session, done) =>
      buffer(stream).then(async (message) => {
        mailbox.mails.push(await PostalMime.parse(message));
        done();
      }, done),
  });
  // A sender may be killed in the middle of a mail.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const lastTo = (email) => mailbox.mails.findLast(({ to }) => to[0].address === email);
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastTo,
    codeFor: (email) => /\d{6,}/.exec(lastTo(email).text)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
