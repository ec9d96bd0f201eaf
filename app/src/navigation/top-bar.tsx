import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationControl } from '../components/results/location-control';
import { useLinkedDistrict } from '../data/linked-district';
import { SearchBox } from '../features/search/search-box';
import { searchWith } from '../routes';
import { Brand } from '../ui/brand';
import { Row } from '../ui/layout';
import { Teal } from '../ui/teal';
import { themed, useIsWide } from '../ui/theme';
import { PAGE_WIDTH, SPACE } from '../ui/tokens';
import { Touch } from '../ui/touch';
import { MainMenu } from './main-menu';

const useStyles = themed((colors) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.farFacade },
  line: { width: '100%', paddingHorizontal: SPACE.l, paddingVertical: 10 },
  page: { maxWidth: PAGE_WIDTH },
  search: { flex: 1, maxWidth: 540 },
  location: { maxWidth: '45%', marginRight: 5 },
}));

interface Props {
  current: string | undefined;
  /** Those of the current tab. */
  params: object | undefined;
}

function TopBar({ current, params }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const linked = useLinkedDistrict(params);
  // Until then the filters still hold the last district.
  const lookedUp = linked.data !== undefined || linked.error !== null;
  const edgeToEdge = current === 'Search' || current === 'Map' || current === 'Queue';

  function showResults() {
    if (current !== 'Search')
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search', merge: true }));
  }

  return (
    <Teal role="banner" style={[styles.bar, { paddingTop: top }]}>
      <Row spread gap="xl" style={[styles.line, !edgeToEdge && styles.page]}>
        <Touch label={t('common.appName')} to={searchWith({})}>
          <Brand />
        </Touch>
        <View style={styles.search}>
          <SearchBox
            onSubmitEditing={showResults}
            end={
              lookedUp && (
                <LocationControl
                  style={styles.location}
                  onChanged={current === 'Map' ? undefined : showResults}
                />
              )
            }
          />
        </View>
        <MainMenu inline current={current} />
      </Row>
    </Teal>
  );
}

/** Tops every wide screen with the name, the search box and the tabs. */
export function WithTopBar({ state, children }: { state: NavigationState; children: ReactNode }) {
  const route = state.routes[state.index];
  const tabs = route?.state;
  const current =
    route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Search') : undefined;
  return (
    <View style={{ flex: 1 }}>
      {useIsWide() && <TopBar current={current} params={tabs?.routes[tabs.index ?? 0]?.params} />}
      {children}
    </View>
  );
}
