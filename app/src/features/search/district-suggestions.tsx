import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { districtLabel, isCoarse, namesOnly, searchText, type District } from '@rental/domain';
import { districtOf, useSuggestions } from '../../components/districts/suggestions';
import { filters } from '../../data/filters';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';

interface Props {
  typed: string;
  /** Shown while there are none. They take its line, so that their arrival moves nothing. */
  children?: ReactNode;
}

/** The districts that typed text may mean, on one line. The places that it may mean are the results. */
export const DistrictSuggestions = observer(function DistrictSuggestions({
  typed,
  children,
}: Props) {
  const { t } = useTranslation();
  const text = searchText(typed);
  const districts = useSuggestions(text, { open: true })
    .results.filter(({ precision }) => isCoarse(precision))
    .filter((result) => districtLabel(districtOf(result)) !== districtLabel(filters.district));

  function choose(district: Partial<District>) {
    Keyboard.dismiss();
    filters.set(namesOnly(district, text) ? { district, query: '' } : { district });
  }

  if (text === '' || districts.length === 0) return children;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Row role="group" aria-label={t('search.suggestions')}>
        {districts.map((result, index) => (
          <Chip
            key={index}
            tone="lamp"
            icon={MapPin}
            label={result.formatted}
            onPress={() => choose(districtOf(result))}
          />
        ))}
      </Row>
    </ScrollView>
  );
});
