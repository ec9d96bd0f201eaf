import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { failureMessage } from '../actions/messages';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { themed, useColors } from '../../ui/theme';
import { RADIUS, SHADOW, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';

const useStyles = themed((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
    backgroundColor: colors.surface,
  },
  note: { alignSelf: 'flex-end', maxWidth: '80%', paddingVertical: SPACE.m },
}));

interface ButtonProps {
  label: string;
  icon: Glyph;
  busy?: boolean;
  onPress: () => void;
}

export function MapButton({ icon, busy, ...touch }: ButtonProps) {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <Touch {...touch} aria-busy={busy} style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        <Icon glyph={icon} size={22} color="accent" />
      )}
    </Touch>
  );
}

export function MapNote({ children }: { children: string }) {
  return (
    <Card role="status" style={useStyles().note}>
      <Text variant="detail">{children}</Text>
    </Card>
  );
}

export function MapFailure({ error, refetch }: { error: unknown; refetch: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Card role="alert" gap="s" style={useStyles().note}>
      <Text variant="detail">{failureMessage(error)}</Text>
      <Button kind="secondary" label={t('common.retry')} onPress={refetch} />
    </Card>
  );
}
