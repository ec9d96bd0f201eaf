import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/button';
import { Row } from '../ui/layout';
import { Heading } from '../ui/text';
import { themed } from '../ui/theme';
import { SPACE } from '../ui/tokens';

const useStyles = themed((colors) => ({
  header: {
    padding: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

/** Our own, because the stock header neither grows with the text size nor is a landmark on the web. */
export function Header({ options, navigation }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <Row
      role="banner"
      gap="xs"
      style={[styles.header, { paddingTop: top + SPACE.xs, paddingLeft: left + SPACE.xs }]}
    >
      <IconButton label={t('common.back')} icon={ArrowLeft} onPress={() => navigation.goBack()} />
      <Heading level={1} variant="cardTitle">
        {options.title}
      </Heading>
    </Row>
  );
}
