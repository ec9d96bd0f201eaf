import { randomInt } from 'node:crypto';
import { sendBadRequests } from './bad-requests';
import { overload } from './overload';
import { stopUploadsHalfway, trickle } from './slow-senders';

async function killInstances({ instances }, crowd, { kills }) {
  for (let kill = 0; kill < kills; kill++) {
    const instance = instances[kill % instances.length];
    await crowd.writes(randomInt(10, 30));
    await instance.stop('SIGKILL');
    await instance.start();
  }
  return `${kills} kills`;
}

/** Once cleanly, and once as a crash that it must recover from. */
async function restartPostgres({ postgres }, crowd) {
  for (const signal of ['SIGINT', 'SIGQUIT']) {
    await postgres.halt(signal);
    await crowd.meets('unavailable');
    await postgres.start();
    await crowd.writes(20);
  }
}

const breakMail = (state) =>
  async function ({ mail }, crowd) {
    mail.state = state;
    await crowd.meets('mail_unavailable');
    mail.state = 'up';
  };

async function stopFileStore({ s3 }, crowd) {
  await s3.halt();
  await crowd.meets('unavailable');
  await s3.start();
}

async function fillFileStore({ s3 }, crowd) {
  await s3.setFull(true);
  await crowd.meets('unavailable');
  await s3.setFull(false);
}

/** `run` causes a fault, ends it, and may give a note. Tenants may meet only the `errors` named. */
export const CLUSTER_FAULTS = [
  { name: 'kill -9 of an instance', run: killInstances, errors: ['dropped'] },
  { name: 'Postgres restarts', run: restartPostgres, errors: ['unavailable'] },
  { name: 'SMTP is down', run: breakMail('down'), errors: ['mail_unavailable'] },
  { name: 'SMTP hangs', run: breakMail('hanging'), errors: ['mail_unavailable'] },
  { name: 'The file store is full', run: fillFileStore, errors: ['unavailable'] },
  // A photo that is on its way from the store breaks off.
  { name: 'The file store is down', run: stopFileStore, errors: ['unavailable', 'dropped'] },
  { name: 'Uploads stop halfway', run: stopUploadsHalfway, errors: [] },
  { name: '200 clients send a byte a second', run: trickle, errors: [] },
  { name: 'Bad requests', run: sendBadRequests, errors: [] },
];

export const EMBEDDED_FAULT = {
  name: 'kill -9 of the embedded database',
  run: killInstances,
  errors: ['dropped'],
};

export const OVERLOAD = {
  name: 'Ten times the load',
  run: overload,
  errors: ['unavailable', 'dropped'],
};
