import { action, computed, observable } from 'mobx';
import type { PlaceAddress } from '@rental/domain';
import { files } from '../../platform/files';
import { otherTabs } from '../../platform/other-tabs';
import { store } from '../../platform/store';
import { filesOf, hasChanges, newDraft, type Draft } from './draft';
import { BLANK_FORM } from './review-form';

/**
 * Screens work on this copy and the device's database follows it, so a failed write loses no text.
 * Null marks a draft that is gone.
 */
export const draftsInMemory = observable.map<string, Draft | null>({}, { deep: false });
const failedWrites = observable.set<string>();

const hold = action((key: string, draft: Draft | null) => void draftsInMemory.set(key, draft));
const markWrite = action((key: string, failed: boolean) => {
  if (failed) failedWrites.add(key);
  else failedWrites.delete(key);
});

/** Where an account's drafts are in the database, and their files among the files. */
export const draftFolder = (accountId: string) => `drafts/${accountId}`;

/** An account has at most one draft per place. */
export const draftKey = ({ accountId, place }: Draft) => `${draftFolder(accountId)}/${place.id}`;

/** A field that the form gained after a draft was stored starts blank. */
const upgrade = (draft: Draft): Draft => ({
  ...draft,
  payload: {
    ...BLANK_FORM,
    ...draft.payload,
    facts: { ...BLANK_FORM.facts, ...draft.payload.facts },
  },
});

async function write(key: string, draft: Draft | null) {
  const before = draftsInMemory.get(key);
  const wanted = draft ? filesOf(draft).map(({ name }) => name) : [];
  const unwanted = before ? filesOf(before).filter(({ name }) => !wanted.includes(name)) : [];
  hold(key, draft);
  try {
    await (draft && hasChanges(draft) ? store.set({ [key]: draft }) : store.remove(key));
  } catch {
    return markWrite(key, true);
  }
  markWrite(key, false);
  otherTabs.tell(key);
  await Promise.allSettled(unwanted.map(({ name }) => files.remove(name)));
}

otherTabs.listen((key) => {
  store.get<Draft>(key).then(
    (stored) => hold(key, stored ? upgrade(stored) : null),
    () => undefined,
  );
});

/** Newest first. Complete once `loadDrafts` has run. */
export const draftsOf = (accountId: string): Draft[] =>
  [...draftsInMemory.values()]
    .filter((draft): draft is Draft => draft?.accountId === accountId && hasChanges(draft))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

export async function loadDrafts(accountId: string): Promise<Draft[]> {
  for (const stored of await store.list<Draft>(`${draftFolder(accountId)}/`))
    if (!draftsInMemory.has(draftKey(stored))) hold(draftKey(stored), upgrade(stored));
  return draftsOf(accountId);
}

/** The draft as it is now: nothing if it was never changed, or has been sent or discarded. */
export const savedVersionOf = (draft: Draft): Draft | undefined =>
  draftsInMemory.get(draftKey(draft)) ?? undefined;

export const latest = (draft: Draft): Draft => savedVersionOf(draft) ?? draft;

/** One part of it, so that whatever shows that part is not drawn again for each letter typed. */
export const latestPart = <Part extends keyof Draft>(draft: Draft, part: Part): Draft[Part] =>
  computed(() => latest(draft)[part]).get();

/** True while the draft's last change would not outlast the app. */
export const isOnlyInMemory = (draft: Draft): boolean =>
  failedWrites.has(draftKey(draft)) && savedVersionOf(draft) !== undefined;

export const isStored = (draft: Draft): boolean =>
  computed(() => {
    const saved = savedVersionOf(draft);
    return saved !== undefined && hasChanges(saved) && !isOnlyInMemory(draft);
  }).get();

/** Saves a change to the draft's latest version. It shows at once, and the promise never rejects. */
export function changeDraft(draft: Draft, change: (current: Draft) => Partial<Draft>) {
  const current = latest(draft);
  const updatedAt = new Date().toISOString();
  return write(draftKey(draft), { ...current, ...change(current), updatedAt });
}

export const discardDraft = (draft: Draft) => write(draftKey(draft), null);

/** For a new address that turns out to be listed. A draft that the place already has is left alone. */
export async function moveDraft(draft: Draft, to: PlaceAddress) {
  const moved = { ...draft, place: newDraft(draft.accountId, to).place, pin: undefined };
  if (savedVersionOf(moved)) return;
  // Dropped from memory first, or its files would be deleted with it.
  hold(draftKey(draft), null);
  await write(draftKey(moved), moved);
  await discardDraft(draft);
}

/** Files first, so that a broken database cannot keep a lease on a phone. */
export async function discardAllDrafts(accountId: string) {
  await Promise.all(draftsOf(accountId).map(discardDraft));
  await files.removeFolder(draftFolder(accountId));
  await store.remove(`${draftFolder(accountId)}/`);
}
