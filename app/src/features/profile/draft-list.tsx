import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/loading/loaded';
import { draftKey, draftsOf, loadDrafts } from '../../data/drafts/drafts';
import { session } from '../../data/session';
import { SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { DraftCard } from './draft-card';

/** The signed-in user's drafts. Without any it takes no room. */
export const DraftList = observer(function DraftList() {
  const { t } = useTranslation();
  const accountId = session.user?.id ?? '';
  const { error, refetch } = useQuery({
    queryKey: [accountId, 'loadDrafts'],
    queryFn: () => loadDrafts(accountId),
  });
  const drafts = draftsOf(accountId);

  if (drafts.length === 0 && !error) return null;
  return (
    <Stack>
      <SectionHeading title={t('drafts.title')} />
      {error && <LoadFailure error={error} onRetry={refetch} />}
      {drafts.map((draft) => (
        <DraftCard key={draftKey(draft)} draft={draft} />
      ))}
    </Stack>
  );
});
