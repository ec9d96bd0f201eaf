import BookOpen from 'lucide-react-native/icons/book-open';
import Copyright from 'lucide-react-native/icons/copyright';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { INFO_PAGES, type InfoPage } from '@rental/domain';
import { ListCard, SectionHeading } from '../../ui/card';
import { MenuRow } from '../../ui/list-row';

const ICONS = { rules: BookOpen, privacy: Lock, scores: Star, contact: Mail, licences: Copyright };

export function InfoMenu({ except }: { except?: InfoPage }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('info.title')} />
      <ListCard>
        <MenuRow icon={TrendingUp} label={t('rise.title')} to={{ screen: 'RiseCheck' }} />
        <MenuRow icon={Scale} label={t('rise.rights')} to={{ screen: 'Rights' }} />
        {INFO_PAGES.filter((page) => page !== except).map((page) => (
          <MenuRow
            key={page}
            icon={ICONS[page]}
            label={t(`info.pages.${page}`)}
            to={{ screen: 'Info', params: { page } }}
          />
        ))}
        <MenuRow icon={Search} label={t('notices.lookUp')} to={{ screen: 'NoticeOutcome' }} />
      </ListCard>
    </>
  );
}
