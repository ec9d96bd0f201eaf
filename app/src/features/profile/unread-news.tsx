import { useTranslation } from 'react-i18next';
import { useAction } from '../../components/actions/use-action';
import { markRead, useUnread } from '../../data/inbox';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { NewsRow } from './news-row';

export function UnreadNews() {
  const { t } = useTranslation();
  const unread = useUnread();
  const mark = useAction(markRead);
  const [newest] = unread;
  if (!newest) return null;
  return (
    <Card title={t('inbox.unread')}>
      {unread.map((item) => (
        <NewsRow key={item.id} item={item} />
      ))}
      <Button
        kind="secondary"
        label={t('inbox.markRead')}
        busy={mark.busy}
        onPress={() => mark.run(newest.id)}
      />
    </Card>
  );
}
