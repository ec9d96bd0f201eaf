import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Worded to cover every way of signing in. */
export function Consent() {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Text variant="detail" color="muted" center>
        {t('info.consent')}
      </Text>
      <ButtonRow style={{ justifyContent: 'center' }}>
        {(['rules', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            kind="plain"
            label={t(`info.pages.${page}`)}
            to={{ screen: 'Info', params: { page } }}
          />
        ))}
      </ButtonRow>
    </Stack>
  );
}
