import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../data/use-offline';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ScreenBanner } from '../../ui/screen';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

const useStyles = themed((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    backgroundColor: colors.softWarning,
  },
}));

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon glyph={WifiOff} size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('drafts.offlineBanner')}
      </Text>
    </Row>
  );
}

/** Tops every screen within it with a banner while the server cannot be reached. */
export function WithOfflineBanner({ children }: { children: ReactNode }) {
  return <ScreenBanner value={useOffline() && <OfflineBanner />}>{children}</ScreenBanner>;
}
