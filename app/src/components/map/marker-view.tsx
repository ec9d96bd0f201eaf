import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Marker } from '@rental/domain';
import { i18n } from '../../i18n';
import { ScoreBadge, spokenScore } from '../../ui/score';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SHADOW, SPACE, TOUCH_SIZE } from '../../ui/tokens';

const useStyles = themed((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  cluster: {
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.raisedEdge,
    backgroundColor: colors.raised,
    boxShadow: SHADOW.raised,
  },
  halo: { padding: SPACE.xs, backgroundColor: colors.softAccent },
  dot: {
    width: SPACE.l,
    height: SPACE.l,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));

export function describeMarker(marker: Marker): string {
  if ('bbox' in marker) return i18n.t('map.cluster', { count: marker.count });
  return `${i18n.t(`common.types.${marker.type}`)}, ${spokenScore(marker.avgOverall)}`;
}

function Cluster({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = Math.min(38 + Math.round(5 * Math.log10(count)), TOUCH_SIZE);
  return (
    <View style={[styles.centred, styles.cluster, { minWidth: size, minHeight: size }]}>
      <Text variant="label" bold numberOfLines={1}>
        {count < 1000 ? count : t('map.thousands', { value: Math.floor(count / 1000) })}
      </Text>
    </View>
  );
}

/** A place's score, or a neutral circle with a count. */
export function MarkerView({ marker, selected }: { marker: Marker; selected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.centred, styles.target]}>
      {'bbox' in marker ? (
        <Cluster count={marker.count} />
      ) : (
        <ScoreBadge size={selected ? 'large' : 'small'} score={marker.avgOverall} />
      )}
    </View>
  );
}

export function YouAreHere() {
  const styles = useStyles();
  return (
    <View style={[styles.centred, styles.halo]}>
      <View style={[styles.centred, styles.dot]} />
    </View>
  );
}
