import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, test, vi } from 'vitest';
import { DAY } from '@rental/domain';
import { runSql } from '../../../scripts/postgres';
import { withStores } from '../../src/cli/with-services';
import { backUp } from '../../src/features/backup/back-up';
import { restore } from '../../src/features/backup/restore';
import { releaseMail } from '../../src/features/outbox/hold';
import { queueMail } from '../../src/features/outbox/outbox';
import { sendOutbox } from '../../src/features/outbox/send-outbox';
import { ownsStore } from '../../src/infra/files/ownership';
import { readSettings } from '../../src/infra/settings';
import { runCommand } from '../support/command';
import { addCommunity } from '../support/community';
import { emptyInstallation } from '../support/empty-installation';
import { aPdf, upload } from '../support/files';
import { testServer } from '../support/test-server';

/** A live server with three proofs, the last of which came after its backup. */
async function liveServer() {
  const settings = await emptyInstallation('postgres');
  const live = await testServer(settings);
  const { place, waiting } = await addCommunity(live, await live.member({ role: 'moderator' }));
  await live.runJobs();
  const file = join(settings.DATA_DIR, 'saved');
  await backUp(live.services, file);
  await upload(await live.addReview(place.id), 'Proof', aPdf());

  const { files, now } = live.services;
  const countProofs = async () => (await Readable.from(files.list('proofs')).toArray()).length;
  const restoreInto = (target) =>
    withStores(readSettings(target), (stores) => restore({ ...stores, now }, file));
  return { ...live, settings, waiting, countProofs, restoreInto };
}

/** A copy on the live store, in which someone tries deleting a review that has a proof. */
async function rehearse(live) {
  const settings = { ...(await emptyInstallation('postgres')), DATA_DIR: live.settings.DATA_DIR };
  await live.restoreInto(settings);
  const copy = await testServer(settings);
  await (await copy.member(live.waiting.author)).call('deleteReview', { id: live.waiting.id });
  return { ...copy, settings };
}

async function passDays(days, ...servers) {
  for (const server of servers) {
    server.advanceClock(days * DAY);
    await server.runJobs();
  }
}

describe('a rehearsal on the live store', async () => {
  const live = await liveServer();
  const copy = await rehearse(live);

  test('mails nobody while the live server runs, though it be a snapshot, which has no hold', async () => {
    await releaseMail(copy.db);
    const sendMail = vi.fn().mockResolvedValue();
    for (const { db, services } of [copy, live]) {
      await queueMail(db, { to: 'a@rental.test', subject: 'News', text: '' }, services.now());
      expect(sendMail).not.toHaveBeenCalled();
      await sendOutbox.run({ ...services, sendMail });
    }
    expect(sendMail).toHaveBeenCalledOnce();
  });

  test('deletes nothing and notes no deletion, though the live server rests for a weekend', async () => {
    expect(await ownsStore(copy.services)).toBe(false);
    await passDays(5, live, copy);
    await passDays(2.5, copy);
    expect(await live.countProofs()).toBe(3);
    expect(await Readable.from(live.services.files.list('deleted')).toArray()).toEqual([]);
  });

  test('takes the store over once the other database has long been gone', async () => {
    await passDays(1, copy);
    expect(await live.countProofs()).toBe(1);
  });
});

describe('a rehearsal on the live store of version 0.1.0, which names no owner', async () => {
  const live = await liveServer();
  await live.services.files.remove('owner.json');
  const copy = await rehearse(live);

  test('never deletes, and check says why', async () => {
    await passDays(10, copy);
    expect(await live.countProofs()).toBe(3);
    expect((await runCommand(['check'], copy.settings)).stdout).toContain('go-live');
  });

  test('leaves the store to the live database when that is upgraded', async () => {
    await live.waiting.author.call('deleteReview', { id: live.waiting.id });
    await passDays(10, live);
    expect(await live.countProofs()).toBe(2);
  });

  test('deletes once the operator hands it the store', async () => {
    expect((await runCommand(['go-live'], copy.settings)).status).toBe(0);
    await copy.runJobs();
    expect(await live.countProofs()).toBe(1);
  });

  test('and go-live takes no store from a server that is running', async () => {
    copy.setClock(new Date().toISOString());
    await copy.runJobs();
    expect((await runCommand(['go-live'], live.settings)).stderr).toContain('stop it');
    expect(await ownsStore(copy.services)).toBe(true);
  });
});

describe('a restore in place of the lost database', async () => {
  const live = await liveServer();

  test('owns the store at once, keeps its proofs, and removes the one that has no row', async () => {
    await runSql(live.settings.DATABASE_URL, 'drop schema public cascade; create schema public');
    await live.restoreInto(live.settings);
    expect(await ownsStore(live.services)).toBe(true);
    await live.runJobs();
    expect(await live.countProofs()).toBe(2);
    expect((await live.waiting.author.call('listMyReviews')).items[0].proof.status).toBe(
      'submitted',
    );
  });
});
