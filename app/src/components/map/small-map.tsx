import Maximize from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import type { Point } from '@rental/domain';
import { HAS_BUILT_IN_MAP } from '../../platform/map/built-in';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { themed, useColors } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { Map } from './map';
import { PIN, PinHouse } from './pin';

const useStyles = themed((colors) => ({
  frame: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.divider },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  enlarge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  card: { padding: 0 },
  banner: { height: 112, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  padded: { padding: SPACE.l },
  large: { flex: 1, marginTop: SPACE.xs },
}));

/** Streets of no real town: a sign for "map". */
function Sketch() {
  const { surface, softWarning, softAccent } = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-200 -60 400 120"
      preserveAspectRatio="xMidYMid slice"
    >
      <G transform="rotate(-14)" fill="none" stroke={surface}>
        <Path d="M22 24h46v36H22zM-162-48h46v36h-46z" fill={softAccent} />
        <Path
          d="M-230-84h460M-230-48h460M-230-12h460M-230 60h460M-230 96h460M-162-120v240M-116-120v240M-70-120v240M22-120v240M68-120v240M114-120v240M160-120v240"
          strokeWidth={4}
        />
        <Path d="M-230 24h460M-26-120v240" stroke={softWarning} strokeWidth={9} />
      </G>
    </Svg>
  );
}

interface Spot {
  /** What is there. */
  name: string;
  at: Point & { approximate: boolean };
}

function useMapOf({ name, at: { lat, lon, approximate } }: Spot) {
  const { t } = useTranslation();
  const camera = useMemo(
    () => ({ lat, lon, zoom: approximate ? 13 : 16 }),
    [lat, lon, approximate],
  );
  return { label: t('place.map'), camera, markers: [{ ...PIN, lat, lon, label: name }] };
}

export function MapSheet({ onClose, ...spot }: Spot & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useMapOf(spot);
  const [failed, setFailed] = useState(false);
  return (
    <Sheet tall title={spot.name} onClose={onClose}>
      <Column>
        {spot.at.approximate && <Notice>{t('place.approximate')}</Notice>}
        {failed && <Notice tone="warning">{t('place.noMap')}</Notice>}
      </Column>
      <Map {...map} withSurroundings onFail={() => setFailed(true)} style={styles.large} />
    </Sheet>
  );
}

/** Opens a map of one spot. A browser fetches its large map engine only then. */
export function SmallMap({ style, ...spot }: Spot & { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useMapOf(spot);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch label={t('place.openMap')} onPress={() => setOpen(true)} style={[styles.frame, style]}>
        <View style={styles.picture}>
          <Sketch />
        </View>
        <View>
          <PinHouse width={28} />
        </View>
        {HAS_BUILT_IN_MAP && <Map {...map} still style={styles.picture} />}
        <View style={styles.enlarge}>
          <Icon glyph={Maximize} size={14} color="text" />
        </View>
      </Touch>
      {open && <MapSheet {...spot} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A card that opens with a small map. */
export function MapCard({ children, ...spot }: Spot & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.card}>
      <SmallMap {...spot} style={[styles.banner, !children && { borderRadius: RADIUS.card }]} />
      {children ? <View style={styles.padded}>{children}</View> : null}
    </Card>
  );
}
