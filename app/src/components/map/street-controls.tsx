import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SHADOW, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import type { Streets } from './use-streets';

const useStyles = themed((colors) => ({
  corner: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.s,
    right: SPACE.s,
    alignItems: 'flex-end',
    gap: SPACE.s,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.raised,
    backgroundColor: colors.surface,
  },
  fitted: { flexShrink: 1, maxWidth: '100%' },
}));

interface PillProps {
  icon: Glyph;
  label: string;
  detail?: string;
  onPress: () => void;
}

function Pill({ icon, label, detail, onPress }: PillProps) {
  const styles = useStyles();
  return (
    <Touch label={detail ? `${label}: ${detail}` : label} onPress={onPress} style={styles.pill}>
      <Icon glyph={icon} size={20} color="accent" />
      <View style={styles.fitted}>
        <Text variant="label">{label}</Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </Touch>
  );
}

/** Offers streets, naming who would be contacted, and says when they did not load. */
export function StreetControls({ offered, wanted, failed, toggle, retry }: Streets) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.corner}>
      {offered && (
        <Pill
          icon={Layers}
          label={t(wanted ? 'map.hideStreets' : 'map.showStreets')}
          detail={wanted ? undefined : t('map.streetsSource')}
          onPress={toggle}
        />
      )}
      {failed && (
        <View role="alert" style={styles.fitted}>
          <Pill
            icon={RotateCw}
            label={t('map.noStreets')}
            detail={t('common.retry')}
            onPress={retry}
          />
        </View>
      )}
    </View>
  );
}
