import fc from 'fast-check';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { api, DAY, HOUR, MINUTE } from '@rental/domain';
import { openMailbox } from './support/mailbox';
import { refused, testServer } from './support/test-server';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = await testServer({
  SMTP_URL: mailbox.url,
  TRUST_PROXY: '127.0.0.1',
  STORE_REVIEW_EMAIL: 'Review@rental.test',
  STORE_REVIEW_CODE: '246810',
});
const sendMail = vi.spyOn(server.services, 'sendMail');
beforeEach(() => void sendMail.mockClear());

/** Someone at a network address, which a number stands for. */
function from(address) {
  const headers = {
    'x-forwarded-for': typeof address === 'number' ? `192.0.2.${address}` : address,
  };
  const enter = (email, code) => server.visitor.send('verifyCode', { email, code }, headers);
  async function ask(email) {
    const reply = await server.visitor.send('requestCode', { email }, headers);
    await Promise.all(sendMail.mock.results.map(({ value }) => value));
    return reply;
  }
  const statuses = async (times, send) =>
    (await Promise.all(Array.from({ length: times }, send))).map(({ status }) => status).sort();
  return {
    ask,
    enter,
    askOften: (email, times) => statuses(times, () => ask(email)),
    // No code has seven digits, so this is never right.
    guess: (email, times) => statuses(times, () => enter(email, '0000000')),
    /** Does as the app says: asks, then types the last code mailed. Gives its length. */
    async signIn(email) {
      const { codeLength } = (await ask(email)).body;
      const code = mailbox.codeFor(email);
      expect(code).toHaveLength(codeLength);
      expect((await enter(email, code)).status).toBe(200);
      return codeLength;
    },
  };
}
const owner = from(200);
const times = (count, status) => Array(count).fill(status);

test("a stranger's five codes and wrong guesses bind only the stranger", async () => {
  const email = 'five@rental.test';
  await owner.ask(email);
  const earlier = mailbox.codeFor(email);
  expect(await from(1).askOften(email, 7)).toEqual([...times(5, 200), 429, 429]);
  expect((await from(1).ask(email)).headers.get('retry-after')).toBe('3600');
  expect(await from(1).guess(email, 21)).toEqual([...times(20, 422), 429]);

  expect((await owner.enter(email, earlier)).status).toBe(200);
  expect(await owner.ask(email)).toMatchObject({ status: 200, body: { codeLength: 6 } });
  expect(await from(1).enter(email, mailbox.codeFor(email))).toMatchObject(
    refused(429, 'rate_limited'),
  );
  expect((await owner.enter(email, mailbox.codeFor(email))).status).toBe(200);
  server.advanceClock(HOUR);
  expect((await from(1).ask(email)).status).toBe(200);
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8::1:ffff:0:0:2', 429],
  ['2001:db8:0:2::1', '2001:db8:0:3::1', 422],
  ['::ffff:192.0.2.7', '192.0.2.7', 429],
  ['::ffff:192.0.2.8', '::ffff:192.0.2.9', 422],
])(
  'after 20 wrong guesses from %s, one from %s at an alias gets %i',
  async (first, second, status) => {
    await from(first).guess('net.work@gmail.com', 20);
    expect(await from(second).guess('network+1@gmail.com', 1)).toEqual([status]);
  },
);

test('past 100 wrong guesses in a day, codes get longer for that day', async () => {
  const email = 'guessed@rental.test';
  await owner.ask(email);
  const short = mailbox.codeFor(email);
  for (let network = 1; network <= 20; network++) await from(network).guess(email, 5);
  expect((await owner.enter(email, short)).status).toBe(422);
  expect(await owner.signIn(email)).toBe(12);
  server.advanceClock(DAY);
  expect(await owner.signIn(email)).toBe(6);
});

test('a mailbox gets 20 codes an hour, and the last one works until the cap lifts', async () => {
  const email = 'flood@rental.test';
  for (const [network, count] of [5, 5, 5, 4, 1].entries())
    await from(network).askOften(email, count);
  server.advanceClock(59 * MINUTE);
  await server.runJobs();
  expect(await owner.ask(email)).toMatchObject({
    status: 429,
    body: { codeLength: 6, retryAfter: 60 },
  });
  expect(sendMail).toHaveBeenCalledTimes(20);
  expect((await owner.enter(email, mailbox.codeFor(email))).status).toBe(200);
});

test("aliases share the caps but not their codes, and the cap tells of nobody's account", async () => {
  const { email } = await server.member({ email: 'deniz+ev@rental.test' });
  await Promise.all(times(25).map((_, tag) => from(tag).ask(`deniz+${tag}@rental.test`)));
  expect(sendMail).toHaveBeenCalledTimes(20);
  const ofAlias = mailbox.codeFor(mailbox.mails.at(-1).to[0].address);
  expect((await owner.enter(email, ofAlias)).status).toBe(422);

  expect((await owner.ask('deniz+yok@rental.test')).body).toEqual((await owner.ask(email)).body);
  await from(1).askOften(email, 5);
  expect(sendMail).toHaveBeenCalledTimes(21);
  await owner.signIn(email);
  await owner.signIn('deniz@rental.test');
});

test("a neighbour who uses up the network's mails keeps nobody from their account", async () => {
  const { email } = await server.member();
  const spent = vi.spyOn(api.requestCode.limit, 'max', 'get').mockReturnValue(2);
  for (const name of ['a', 'b', 'c', 'd']) await from(99).ask(`${name}@rental.test`);
  expect(sendMail).toHaveBeenCalledTimes(2);
  await from(99).signIn(email);
  spent.mockRestore();
});

test('whatever others ask for or guess, even on the same network, the owner gets in', async () => {
  const step = fc.record({
    deed: fc.constantFrom('askOften', 'guess'),
    network: fc.constantFrom(200, 200, 1, 2, 3),
    tag: fc.constantFrom('', '+own', '+other'),
    count: fc.constantFrom(1, 5, 21),
    minutes: fc.constantFrom(0, 0, 11, 45),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 6 }), async (steps) => {
      const name = crypto.randomUUID();
      const { email } = await server.member({ email: `${name}+own@rental.test` });
      for (const { deed, network, tag, count, minutes } of steps) {
        // One at a time, so that the last mail to arrive is the last one sent.
        for (let done = 0; done < count; done++)
          await from(network)[deed](`${name}${tag}@rental.test`, 1);
        server.advanceClock(minutes * MINUTE);
      }
      await owner.signIn(email);
    }),
    { numRuns: 8 },
  );
});

test("the stores' reviewer signs in without mail, under the same limits, and never moderates", async () => {
  const { email } = await server.member({ email: 'review@rental.test', role: 'moderator' });
  for (const reviewer of [from(1), from(2)]) {
    await reviewer.ask(email);
    expect((await reviewer.enter(email, '246810')).body.user.role).toBe('user');
  }
  expect(sendMail).not.toHaveBeenCalled();

  await owner.ask('review+1@rental.test');
  expect((await owner.enter('review+1@rental.test', '246810')).status).toBe(422);
  await from(3).guess(email, 20);
  await from(3).ask(email);
  expect((await from(3).enter(email, '246810')).status).toBe(429);
});
