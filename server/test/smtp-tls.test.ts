import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { smtpTransport } from '../src/infra/mail';

const passwords = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ password }, _session, done) => done(null, { user: passwords.push(password) }),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));
const signIn = (host, query = '') =>
  smtpTransport(`smtp://rental:hunter2@${host}:${smtp.server.address().port}${query}`).verify();

test('without STARTTLS, a password goes only to this computer', async () => {
  // Reaches the same server, under an address that passes for another computer's.
  const elsewhere = '[::ffff:127.0.0.1]';
  for (const attempt of [
    [elsewhere],
    [elsewhere, '?ignoreTLS=true'],
    ['127.0.0.1', '?requireTLS=true'],
  ])
    await expect(signIn(...attempt)).rejects.toMatchObject({ code: 'ETLS' });
  expect(passwords).toEqual([]);

  await signIn('127.0.0.1');
  expect(passwords).toEqual(['hunter2']);
});
