import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationControl } from '../components/results/location-control';
import { SearchBox } from '../features/search/search-box';
import { Brand } from '../ui/brand';
import { Row } from '../ui/layout';
import { Teal } from '../ui/teal';
import { themed } from '../ui/theme';
import { PAGE_WIDTH, SPACE } from '../ui/tokens';
import { Touch } from '../ui/touch';
import { MainMenu } from './main-menu';

const useStyles = themed((colors) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.farFacade },
  line: { width: '100%', maxWidth: PAGE_WIDTH, paddingHorizontal: SPACE.l, paddingVertical: 10 },
  search: { flex: 1, maxWidth: 540 },
  location: { maxWidth: '45%', marginRight: 5 },
}));

/** Tops every wide screen with the name, the search box and the tabs. */
export function TopBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  function showResults() {
    if (current !== 'Search')
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search', merge: true }));
  }

  return (
    <Teal role="banner" style={[styles.bar, { paddingTop: top }]}>
      <Row spread gap="xl" style={styles.line}>
        <Touch label={t('common.appName')} to={{ screen: 'Tabs', params: { screen: 'Search' } }}>
          <Brand />
        </Touch>
        <View style={styles.search}>
          <SearchBox
            onSubmitEditing={showResults}
            end={<LocationControl style={styles.location} onChanged={current === 'Map' ? undefined : showResults} />}
          />
        </View>
        <MainMenu inline current={current} />
      </Row>
    </Teal>
  );
}
