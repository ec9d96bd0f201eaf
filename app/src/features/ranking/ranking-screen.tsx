import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  districtLabel,
  FEWEST_BUILDINGS,
  parseAmount,
  PLACE_TYPES,
  sizeFactOf,
  type RankedNeighbourhood as Ranked,
} from '@rental/domain';
import { UnknownDistrict } from '../../components/districts/unknown-district';
import { answerText, factName } from '../../components/facts/fact-texts';
import { AdjustedNote } from '../../components/facts/todays-money';
import { useSettled } from '../../components/forms/use-settled';
import { Loaded } from '../../components/loading/loaded';
import { useLinkedDistrict } from '../../data/linked-district';
import { useApi } from '../../data/queries';
import { formatMoney } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ChipChoice } from '../../ui/chip';
import { TextField } from '../../ui/field';
import { Hero } from '../../ui/hero';
import { Stack, TwoColumns } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { useTitle } from '../../ui/use-title';
import { rankingChoice, sizesOf } from './choice';
import { RankedNeighbourhood } from './ranked-neighbourhood';

function parseBudget(typed: string): number | undefined {
  const { amount, currency = 'TRY' } = parseAmount(typed) ?? {};
  return currency === 'TRY' ? amount : undefined;
}

type Props = ScreenProps<'Ranking'>;

function Ranking({ route, navigation, city, county }: Props & { city: string; county: string }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { type, size } = rankingChoice(route.params);
  useTitle(`${districtLabel({ city, county })}: ${t('insights.district.ranking')}`);
  const ranking = useApi('rankNeighbourhoods', { city, county, type, size });
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed);
  const budget = parseBudget(settled);

  const controls = (
    <Stack gap="s">
      <ChipChoice
        label={t('common.placeType')}
        options={PLACE_TYPES.map((value) => ({ value, label: t(`common.types.${value}`) }))}
        value={type}
        onChange={(chosen) => navigation.setParams({ type: chosen, size: undefined })}
      />
      <ChipChoice
        label={factName(sizeFactOf(type))}
        options={sizesOf(type).map((value) => ({ value, label: answerText(value) }))}
        value={size}
        onChange={(chosen) => navigation.setParams({ size: chosen })}
      />
      <TextField
        label={t('common.optional', { label: t('rents.budget') })}
        hint={budget ? t('rents.upTo', { amount: formatMoney(budget, 'TRY') }) : undefined}
        error={settled && !budget ? t('rents.budgetInLira') : undefined}
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
      />
    </Stack>
  );

  function list({ items }: { items: Ranked[] }) {
    if (items.length === 0)
      return (
        <EmptyState
          icon={MapPin}
          title={t('insights.district.noRanking')}
          body={t('insights.district.noRankingBody')}
        >
          <Button
            label={t('search.writeFirst')}
            to={{ screen: 'Tabs', params: { screen: 'Add' } }}
          />
        </EmptyState>
      );
    const affordable = items.filter(
      ({ typicalRent }) => !budget || (typicalRent ?? Infinity) <= budget,
    );
    if (affordable.length === 0)
      return (
        <EmptyState
          icon={Wallet}
          title={t('rents.overBudget')}
          body={t('rents.overBudgetBody', { size: answerText(size) })}
        >
          <Button label={t('rents.clearBudget')} onPress={() => setTyped('')} />
        </EmptyState>
      );
    return (
      <Stack>
        {affordable.map((item, index) => (
          <RankedNeighbourhood
            key={item.neighbourhood}
            item={item}
            rank={index + 1}
            size={size}
            search={{ city, county, type }}
          />
        ))}
        <Text variant="caption" color="muted">
          {t('rents.method', { buildings: FEWEST_BUILDINGS })} <AdjustedNote />
        </Text>
      </Stack>
    );
  }

  return (
    <ScrollScreen
      wide
      bar={<TitleBar wide />}
      hero={
        <Hero
          wide
          scene="corner"
          title={districtLabel({ city, county })}
          lead={t('insights.district.rankingLead')}
        />
      }
    >
      {!wide && controls}
      <TwoColumns aside={wide && controls}>
        <Loaded query={ranking}>{list}</Loaded>
      </TwoColumns>
    </ScrollScreen>
  );
}

export function RankingScreen(props: Props) {
  const linked = useLinkedDistrict(props.route.params);
  const { city, county } = linked.data ?? {};
  if (!city || !county) return <UnknownDistrict query={linked} bar={<TitleBar wide />} />;
  return <Ranking {...props} city={city} county={county} />;
}
