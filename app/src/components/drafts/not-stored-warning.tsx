import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../data/drafts/draft';
import { isOnlyInMemory } from '../../data/drafts/drafts';
import { Notice } from '../../ui/notice';

export const NotStoredWarning = observer(function NotStoredWarning({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  return isOnlyInMemory(draft) && <Notice tone="warning">{t('drafts.notStored')}</Notice>;
});
