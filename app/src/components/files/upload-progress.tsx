import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

const useStyles = themed((colors) => ({
  track: {
    height: SPACE.m,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  done: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));

export function UploadProgress({ name, share }: { name: string; share: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('uploads.sending', { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
