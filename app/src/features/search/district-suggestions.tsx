import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { isCoarse, type GeoResult } from '@rental/domain';
import { districtOf, useSuggestions } from '../../components/districts/suggestions';
import { filters } from '../../data/filters';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

function choose(district: GeoResult) {
  Keyboard.dismiss();
  filters.set({ district: districtOf(district), query: '' });
}

/** The districts that typed text may mean, on one line. The places that it may mean are the results. */
export function DistrictSuggestions({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const { results } = useSuggestions(typed, { open: true });
  const districts = results.filter(({ precision }) => isCoarse(precision));
  if (districts.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Row role="group" aria-label={t('search.suggestions')}>
        {districts.map((district, index) => (
          <Chip
            key={index}
            tone="lamp"
            icon={MapPin}
            label={district.formatted}
            onPress={() => choose(district)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
