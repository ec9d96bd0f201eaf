import BookOpen from 'lucide-react-native/icons/book-open';
import Copyright from 'lucide-react-native/icons/copyright';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { INFO_PAGES, type InfoPage } from '../../routes';
import { ListCard, SectionHeading } from '../../ui/card';
import { MenuRow } from '../../ui/list-row';

const ICONS = { rules: BookOpen, privacy: Lock, scores: Star, contact: Mail, licences: Copyright };

export function InfoMenu({ except }: { except?: InfoPage }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('info.title')} />
      <ListCard>
        {INFO_PAGES.filter((page) => page !== except).map((page) => (
          <MenuRow
            key={page}
            icon={ICONS[page]}
            label={t(`info.pages.${page}`)}
            to={{ screen: 'Info', params: { page } }}
          />
        ))}
      </ListCard>
    </>
  );
}
