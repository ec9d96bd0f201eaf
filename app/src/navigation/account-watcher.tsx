import { useEffect } from 'react';
import { useOpenNews, type NewsTarget } from '../components/account/use-open-news';
import { watchAccount } from '../data/inbox';
import { joinShortlistsAtSignIn } from '../data/shortlist';
import { watchSignOuts } from '../data/sign-out';
import { notifications } from '../platform/notifications';

/** Mounted with the navigator, since a tapped notification and a refused poll both navigate. */
export function AccountWatcher() {
  const openNews = useOpenNews();
  useEffect(() => watchAccount(), []);
  useEffect(() => joinShortlistsAtSignIn(), []);
  useEffect(() => watchSignOuts(), []);
  useEffect(() => notifications.onTap((data) => openNews(data as NewsTarget)), [openNews]);
  return null;
}
