import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { districtLabel, PLACE_TYPES } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { PartScores } from '../../components/places/part-scores';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { ScoreRow } from '../../ui/list-row';
import { Tag } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function RankingScreen({ route, navigation }: ScreenProps<'Ranking'>) {
  const { t } = useTranslation();
  const { city, county, type = 'home' } = route.params;
  const ranking = useApi('rankNeighbourhoods', { city, county, type });

  function search(neighbourhood: string) {
    filters.set({ district: { city, county, neighbourhood }, type });
    navigation.popTo('Tabs', { screen: 'Search' });
  }

  return (
    <ScrollScreen>
      <PageTitle
        title={districtLabel({ city, county })}
        lead={t('insights.district.rankingLead')}
      />
      <ChipChoice
        label={t('common.placeType')}
        options={PLACE_TYPES.map((value) => ({ value, label: t(`common.types.${value}`) }))}
        value={type}
        onChange={(chosen) => navigation.setParams({ type: chosen })}
      />
      <Loaded query={ranking}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title={t('insights.district.noRanking')}
              body={t('insights.district.noRankingBody')}
            />
          ) : (
            items.map((item, index) => (
              <Card key={item.neighbourhood} gap="s">
                <ScoreRow
                  label={`${index + 1}. ${item.neighbourhood}`}
                  detail={t('common.reviewCount', { count: item.reviewCount })}
                  score={item.avgOverall}
                  onPress={() => search(item.neighbourhood)}
                />
                {item.early && <Tag tone="warning">{t('insights.early')}</Tag>}
                <PartScores averages={item} />
              </Card>
            ))
          )
        }
      </Loaded>
    </ScrollScreen>
  );
}
