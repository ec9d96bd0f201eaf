import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { BuildingDetail } from '@rental/domain';
import { byName, unitsWord, unitText } from '../../components/buildings/building-texts';
import { PartFailure } from '../../components/loading/loaded';
import { loadMore } from '../../components/loading/pages';
import { linkToPlace } from '../../data/places';
import { useApiPages } from '../../data/queries';
import { Button } from '../../ui/button';
import { SectionHeading } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { NamedScore, ScorePill } from '../../ui/score';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';

const UNITS_AT_FIRST = 8;
const GAP = 6;

const useStyles = themed((colors) => ({
  tab: {
    flexGrow: 1,
    padding: SPACE.s,
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  // Reaches behind the tray's round corners, so that the two read as one shape.
  tabs: { marginBottom: -RADIUS.card },
  chosen: { backgroundColor: colors.sunken },
  overTray: { paddingBottom: SPACE.xs + RADIUS.card },
  tray: {
    minHeight: TOUCH_SIZE + 2 * GAP,
    padding: GAP,
    borderRadius: RADIUS.card,
    backgroundColor: colors.sunken,
  },
  unit: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  // Takes most of the last row's spare room, or a lone unit would stretch across the tray.
  rest: { flexGrow: 8, marginLeft: -GAP },
}));

export const tabbedBlocks = ({ blocks }: BuildingDetail) => (blocks.length > 1 ? blocks : []);

function UnitTray({ buildingId: id }: { buildingId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pages = useApiPages('listBuildingPlaces', { id }, { staleTime: 0 });
  const [all, setAll] = useState(false);
  const loaded = pages.data ?? [];
  const shown = (all ? loaded : loaded.slice(0, UNITS_AT_FIRST))
    .map((place) => ({ place, name: unitText(place.type, place.unit) }))
    .sort(byName);
  return (
    <Stack gap="none" aria-busy={pages.isLoading} style={styles.tray}>
      <Row wrap style={{ gap: GAP }}>
        {shown.map(({ place, name }) => (
          <Touch key={place.id} label={null} style={styles.unit} {...linkToPlace(place)}>
            <Text variant="label">{name}</Text>
            {place.avgBuilding === null ? (
              <Text variant="caption" color="muted">
                {t('common.unrated')}
              </Text>
            ) : (
              <ScorePill score={place.avgBuilding} />
            )}
          </Touch>
        ))}
        <View style={styles.rest} />
      </Row>
      {!pages.data || pages.isFetchNextPageError ? (
        <PartFailure title={t('building.noUnits')} query={pages} />
      ) : (
        (shown.length < loaded.length || pages.hasNextPage) && (
          <Button
            kind="plain"
            label={t('common.showMore')}
            busy={pages.isFetchingNextPage}
            onPress={() => (all ? loadMore(pages) : setAll(true))}
          />
        )
      )}
    </Stack>
  );
}

/** A building's units. An estate's come block by block, starting with the most reviewed. */
export function Units({ building }: { building: BuildingDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tapped, setTapped] = useState<string>();
  const blocks = tabbedBlocks(building);
  const chosen = blocks.find(({ id }) => id === tapped) ?? blocks[0] ?? building;
  return (
    <>
      <SectionHeading
        title={t(`building.${blocks.length > 0 ? 'blocksAnd' : 'units'}.${unitsWord(building)}`)}
        note={t('building.score')}
      />
      <Stack gap="none">
        {blocks.length > 0 && (
          <ScrollView horizontal style={styles.tabs} contentContainerStyle={{ flexGrow: 1 }}>
            <Row
              style={{ flexGrow: 1 }}
              gap="none"
              role="tablist"
              aria-label={t('building.blockList')}
            >
              {[...blocks].sort(byName).map(({ id, name, avgBuilding, reviewCount: count }) => (
                <Touch
                  key={id}
                  role="tab"
                  label={null}
                  aria-selected={id === chosen.id}
                  onPress={() => setTapped(id)}
                  style={[styles.tab, styles.overTray, id === chosen.id && styles.chosen]}
                >
                  <NamedScore
                    size="small"
                    score={avgBuilding}
                    label={name}
                    detail={t('common.reviewCount', { count })}
                  />
                </Touch>
              ))}
            </Row>
          </ScrollView>
        )}
        <UnitTray key={chosen.id} buildingId={chosen.id} />
      </Stack>
    </>
  );
}
