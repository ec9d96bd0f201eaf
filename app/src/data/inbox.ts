import { focusManager } from '@tanstack/react-query';
import { compareStructural, reaction } from 'mobx';
import { isNews, NEWS, type InboxItem, type Locale } from '@rental/domain';
import { i18n } from '../i18n';
import { notifications } from '../platform/notifications';
import { store } from '../platform/store';
import { toast } from '../ui/toast';
import { call } from './call';
import { refresh } from './change';
import { Failure } from './failure';
import { useApi } from './queries';
import { keyOf, queryClient } from './query-client';
import { session } from './session';

/** A newer server may send news that this version of the app has no words for. */
export const newsText = ({ action }: InboxItem): string =>
  isNews(action) ? NEWS[action][i18n.language as Locale] : i18n.t('inbox.unknownNews');

/** Nobody asked for this work, so nobody is told that it failed. The next poll tries again. */
function logFailure(error: unknown) {
  if (!(error instanceof Failure)) console.warn('Notifications failed:', error);
}

async function storeDeviceToken() {
  if ((await notifications.permission()) !== 'granted') return;
  const pushToken = await notifications.deviceToken();
  if (pushToken && session.user) await call('setPushToken', { pushToken });
}

export async function allowNotifications(): Promise<boolean> {
  const allowed = await notifications.allow(i18n.t('inbox.title'));
  storeDeviceToken().catch(logFailure);
  return allowed;
}

async function announce(news: InboxItem[]) {
  if (news.length === 0) return;
  if (!(await allowNotifications())) return toast([...new Set(news.map(newsText))].join('\n'));
  for (const item of news) {
    const { type, reviewId, placeId } = item;
    await notifications.show(i18n.t('common.appName'), newsText(item), { type, reviewId, placeId });
  }
}

async function pollInbox(userId: string) {
  const page = await call('listNotifications', {});
  if (session.user?.id !== userId) return;
  queryClient.setQueryData(keyOf('listNotifications', {}), page);

  const unread = page.items.filter(({ read }) => !read);
  if (unread.length === 0) return;
  const key = `inbox/${userId}`;
  const known = (await store.get<string[]>(key)) ?? [];
  const news = unread.filter(({ id }) => !known.includes(id));
  if (news.length === 0) return;
  await store.set({ [key]: page.items.map(({ id }) => id) });
  void refresh([
    'reviews',
    'scores',
    'shortlist',
    'myReviews',
    'myClaims',
    'myReactions',
    'account',
    'inbox',
  ]);
  await announce(news.filter(({ muted }) => !muted).reverse());
}

/** A new role or a suspension shows without signing in again. */
async function refreshUser() {
  const user = await call('getMe', {});
  if (!compareStructural(user, session.user)) session.updateUser(user);
}

/** Polls at launch, at sign-in and on each return to the app, until the result is called. */
export function watchAccount(): () => void {
  // One after another, or two polls would announce the same item.
  let polls = Promise.resolve();
  function poll() {
    const userId = session.user?.id;
    if (!userId) return;
    refreshUser().catch(logFailure);
    polls = polls
      .then(() => (session.user?.id === userId ? pollInbox(userId) : undefined))
      .catch(logFailure);
  }

  const stopOnFocus = focusManager.subscribe((focused) => focused && poll());
  const stopOnSignIn = reaction(
    () => session.user?.id,
    (userId, previousId) => {
      // A tap on one would show the next person which place it was about.
      if (previousId) notifications.dismissAll().catch(logFailure);
      poll();
      if (userId) storeDeviceToken().catch(logFailure);
    },
    { fireImmediately: true },
  );
  return () => {
    stopOnFocus();
    stopOnSignIn();
  };
}

/** What the last poll found unread, newest first. */
export const useUnread = (): InboxItem[] =>
  useApi('listNotifications', {}, { enabled: false }).data?.items.filter(({ read }) => !read) ?? [];

export async function markRead(upTo: string) {
  const key = keyOf('listNotifications', {});
  await call('markNotificationsRead', { upTo });
  queryClient.setQueryData(key, await call('listNotifications', {}));
  await refresh(['inbox']);
}
