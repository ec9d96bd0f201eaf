import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { askToDiscard } from '../../components/drafts/questions';
import { Button, ButtonRow } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import type { Opened } from './open-draft';

/** Says why the form did not open blank, and offers the ways out of an old draft. */
export function DraftNotes({ draft, resumed, locked }: Opened & { locked: boolean }) {
  const { t } = useTranslation();
  const editing = draft.reviewId !== null;
  if (!editing && !resumed) return null;
  return (
    <Stack gap="xs">
      {editing && <Notice>{t('write.editing')}</Notice>}
      {resumed && (
        <>
          <Notice tone="neutral">{t('drafts.resumed')}</Notice>
          <ButtonRow>
            {draft.pin && !editing && (
              <Button
                kind="plain"
                icon={MapPin}
                label={t('write.editAddress')}
                disabled={locked}
                to={{
                  screen: 'Tabs',
                  params: { screen: 'Add', params: { draft: draft.place.id } },
                }}
              />
            )}
            <Button
              kind="quiet"
              icon={Trash}
              label={t('drafts.discard')}
              disabled={locked}
              onPress={() => askToDiscard(draft)}
            />
          </ButtonRow>
        </>
      )}
    </Stack>
  );
}
