import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { District, GeoResult } from '@rental/domain';
import { usePorts } from '../../data/ports-context';
import { PUBLIC } from '../../data/query-client';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { useSettled } from '../forms/use-settled';

const SHORTEST_TEXT = 3;
const SHOWN_AT_FIRST = 3;

export const districtOf = ({ city, county, suburb }: GeoResult): Partial<District> => ({
  city,
  county: county ?? undefined,
  neighbourhood: suburb ?? undefined,
});

/** The geocoder's answers to what is being typed. A failure only means that there are none. */
export function useSuggestions(typed: string, { open = false } = {}) {
  const { geocoder } = usePorts();
  const text = useSettled(typed);
  const [held, setHeld] = useState<GeoResult[] | undefined>(open ? undefined : []);
  const { data = [] } = useQuery({
    queryKey: [PUBLIC, 'suggestions', text],
    queryFn: async () => (text.length < SHORTEST_TEXT ? [] : geocoder.search(text)),
    placeholderData: keepPreviousData,
    enabled: !held || text === '',
  });
  const results = held ?? data;
  return {
    results,
    follow: () => setHeld(undefined),
    /** For when the field loses the focus: nothing may then move under a finger. */
    hold: () => setHeld((earlier) => earlier ?? results),
    close: () => setHeld([]),
  };
}

interface Props {
  results: GeoResult[];
  onChoose: (result: GeoResult) => void;
}

export function Suggestions({ results, onChoose }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? results : results.slice(0, SHOWN_AT_FIRST);

  function choose(result: GeoResult) {
    Keyboard.dismiss();
    onChoose(result);
  }

  if (results.length === 0) return null;
  return (
    <Stack gap="none" role="group" aria-label={t('search.suggestions')}>
      {shown.map((result, index) => {
        const [name, ...within] = result.formatted.split(', ');
        return (
          <Touch
            key={index}
            label={result.formatted}
            onPress={() => choose(result)}
            style={{ paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs }}
          >
            <Row gap="m">
              <Icon glyph={MapPin} color="accent" />
              <Stack fill gap="none">
                <Text variant="label">{name}</Text>
                <Text variant="caption" color="muted">
                  {within.join(', ') || t('common.districts.city')}
                </Text>
              </Stack>
            </Row>
          </Touch>
        );
      })}
      {shown.length < results.length && (
        <Button kind="plain" label={t('common.showMore')} onPress={() => setUnfolded(true)} />
      )}
    </Stack>
  );
}
