import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { isCoarse, LENGTHS, type GeoResult } from '@rental/domain';
import { BarFrame, DistrictBar } from '../../components/results/district-bar';
import { districtOf, Suggestions, useSuggestions } from '../../components/districts/suggestions';
import { filters } from '../../data/filters';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { themed, useColors } from '../../ui/theme';
import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from '../../ui/tokens';

const useStyles = themed((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + SPACE.xs,
    paddingLeft: TOUCH_SIZE - SPACE.xs,
    borderRadius: RADIUS.card,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
  filled: { paddingRight: TOUCH_SIZE },
  icon: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  below: { borderTopWidth: 1, borderColor: colors.divider },
}));

/** Suggests the districts that the text may mean. The places that it may mean are the results. */
export const SearchBox = observer(function SearchBox() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const suggestions = useSuggestions(filters.query);
  const districts = suggestions.results.filter(({ precision }) => isCoarse(precision));
  const filled = filters.query !== '';

  function type(query: string) {
    filters.set({ query });
    suggestions.follow();
  }
  function choose(district: GeoResult) {
    filters.set({ district: districtOf(district), query: '' });
    suggestions.close();
  }

  return (
    <BarFrame>
      <Row>
        <TextInput
          aria-label={t('search.box')}
          placeholder={t('search.boxHint')}
          placeholderTextColor={colors.muted}
          value={filters.query}
          onChangeText={type}
          onSubmitEditing={suggestions.close}
          onBlur={suggestions.hold}
          maxLength={LENGTHS.query.max}
          enterKeyHint="search"
          autoComplete="off"
          autoCorrect={false}
          style={[styles.input, filled && styles.filled]}
        />
        <View style={styles.icon}>
          <Icon glyph={Search} color="accent" />
        </View>
        {filled && (
          <View style={styles.clear}>
            <IconButton label={t('search.clear')} icon={X} onPress={() => type('')} />
          </View>
        )}
      </Row>
      <Suggestions results={districts} onChoose={choose} />
      <View style={styles.below}>
        <DistrictBar />
      </View>
    </BarFrame>
  );
});
