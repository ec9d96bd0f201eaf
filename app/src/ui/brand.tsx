import { useTranslation } from 'react-i18next';
import { Logo } from './house';
import { Row } from './layout';
import { Text } from './text';

/** The logo and the name, for the teal header. */
export function Brand() {
  const { t } = useTranslation();
  return (
    <Row>
      <Logo />
      <Text variant="quote" bold>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
