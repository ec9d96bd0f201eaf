import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { call } from '../../data/call';
import { session } from '../../data/session';
import { chooseLocale, chosenLocale, currentLocale } from '../../i18n';
import type { Option } from '../../ui/chip';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { MenuRow } from '../../ui/list-row';

export function LanguageSetting() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = chosenLocale();
  // Each language names itself, so that someone lost in the other can find theirs.
  const options: Option<Locale | null>[] = [
    { value: null, label: t('profile.deviceLanguage') },
    { value: 'tr', label: 'Türkçe' },
    { value: 'en', label: 'English' },
  ];

  const tellServer = useAction(async () =>
    session.updateUser(await call('updateMe', { locale: currentLocale() })),
  );
  const choose = useAction(async (locale: Locale | null) => {
    await chooseLocale(locale);
    if (session.user) tellServer.run();
  });

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('profile.language')}
        value={options.find(({ value }) => value === chosen)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={t('profile.language')}
          options={options}
          value={chosen}
          onChange={choose.run}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
