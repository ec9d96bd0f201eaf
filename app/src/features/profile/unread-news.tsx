import { useTranslation } from 'react-i18next';
import { useAction } from '../../components/actions/use-action';
import { markRead, useUnread } from '../../data/inbox';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { NewsRow } from './news-row';

/** The rest are in the inbox. */
const SHOWN = 3;

export function UnreadNews() {
  const { t } = useTranslation();
  const unread = useUnread();
  const mark = useAction(markRead);
  const [newest] = unread;
  if (!newest) return null;
  return (
    <>
      <SectionHeading title={t('inbox.unread')}>
        <Button
          kind="plain"
          label={t('inbox.markRead')}
          busy={mark.busy}
          onPress={() => mark.run(newest.id)}
        />
      </SectionHeading>
      <ListCard tone="soft">
        {unread.slice(0, SHOWN).map((item) => (
          <NewsRow key={item.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}
