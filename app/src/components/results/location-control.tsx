import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DISTRICT_LEVELS,
  districtLabel,
  levelBelow,
  type District,
  type DistrictLevel,
} from '@rental/domain';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import { Button } from '../../ui/button';
import { Chip, type ChipProps } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { themed, useHasLargeText, useIsWide } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { districtAbove, DistrictList } from '../districts/district-list';

const useStyles = themed((colors) => ({
  levels: { paddingHorizontal: SPACE.l },
  level: {
    flex: 1,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
    backgroundColor: colors.sunken,
  },
  open: { backgroundColor: colors.accent },
}));

interface LevelsProps {
  district: Partial<District>;
  open: DistrictLevel;
  onOpen: (level: DistrictLevel) => void;
}

function Levels({ district, open, onOpen }: LevelsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useHasLargeText();
  return (
    <Row gap="xs" style={styles.levels}>
      {DISTRICT_LEVELS.map((level) => {
        const name = t(`common.districts.${level}`);
        const value = district[level] ?? t(level === open ? 'common.choose' : 'common.all');
        const waits = Object.values(districtAbove(level, district)).some((above) => !above);
        const ink = level === open ? 'onAccent' : waits ? 'muted' : 'text';
        return (
          <Fragment key={level}>
            {level !== 'city' && !largeText && <Icon glyph={ChevronRight} size={14} />}
            <Touch
              label={`${name}: ${value}`}
              aria-expanded={level === open}
              disabled={waits}
              onPress={() => onOpen(level)}
              style={[styles.level, level === open && styles.open]}
            >
              <Text variant="caption" color={ink} numberOfLines={1}>
                {name}
              </Text>
              <Text variant="label" color={ink} numberOfLines={1}>
                {value}
              </Text>
            </Touch>
          </Fragment>
        );
      })}
    </Row>
  );
}

const LocationSheet = observer(function LocationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { district } = filters;
  const [level, setLevel] = useState(levelBelow(district) ?? 'neighbourhood');
  const above = districtAbove(level, district);
  const counts = useApi('countDistrictReviews', above).data?.items;
  const whole = above.county ?? above.city;

  function choose(name: string) {
    filters.set({ district: { ...above, [level]: name } });
    const next = levelBelow(filters.district);
    if (next) setLevel(next);
    else onClose();
  }
  function stopAbove() {
    filters.set({ district: above });
    onClose();
  }

  const label = whole ? t('search.showAllOf', { name: whole }) : t('search.showEverywhere');
  return (
    <Sheet
      tall
      title={t('search.where')}
      onClose={onClose}
      footer={<Button label={label} onPress={stopAbove} />}
    >
      <Levels district={district} open={level} onOpen={setLevel} />
      <DistrictList level={level} district={district} reviewCounts={counts} onChoose={choose} />
    </Sheet>
  );
});

interface Props extends Pick<ChipProps, 'style'> {
  /** Called when the pickers close on another district than they opened with. */
  onChanged?: () => void;
}

/** Opens the pickers for city, county and neighbourhood. The choice may stop at any of them. */
export const LocationControl = observer(function LocationControl({ style, onChanged }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [openedWith, setOpenedWith] = useState<string>();
  const { district } = filters;
  const name =
    districtLabel(district.neighbourhood ? { ...district, city: null } : district) ||
    t('search.everywhere');

  function close() {
    setOpenedWith(undefined);
    if (districtLabel(filters.district) !== openedWith) onChanged?.();
  }

  return (
    <>
      <Chip
        opens
        icon={MapPin}
        label={(!wide && (district.neighbourhood ?? district.county)) || name}
        aria-label={`${t('search.area')}: ${name}`}
        onPress={() => setOpenedWith(districtLabel(district))}
        tone="soft"
        style={style}
      />
      {openedWith !== undefined && <LocationSheet onClose={close} />}
    </>
  );
});
