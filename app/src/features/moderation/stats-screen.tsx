import { useState } from 'react';
import { Loaded } from '../../components/loading/loaded';
import { useApi } from '../../data/queries';
import { formatDay, formatNumber } from '../../i18n/format';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTexts } from './use-texts';

const MEASURES = ['reviews', 'accounts', 'emptySearches', 'adTaps', 'longestWaitHours'] as const;

function Counts({ title, counts }: { title: string; counts: { name: string; count: number }[] }) {
  const most = Math.max(1, ...counts.map(({ count }) => count));
  const bars = counts.map(({ name, count }) => {
    const value = formatNumber(count);
    return { name, value, share: count / most, spoken: `${name}: ${value}` };
  });
  return (
    <Card title={title}>
      <BarChart bars={bars} />
    </Card>
  );
}

export function StatsScreen() {
  const t = useTexts();
  const query = useApi('getStats', {}, { staleTime: 0 });
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('reviews');
  return (
    <ScrollScreen>
      <ChipChoice
        label={t('stats.show')}
        options={MEASURES.map((value) => ({ value, label: t(`stats.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Loaded query={query}>
        {({ days, emptySearches }) => (
          <>
            <Counts
              title={t(`stats.${measure}`)}
              counts={days.map((each) => ({ name: formatDay(each.day), count: each[measure] }))}
            />
            {emptySearches.length > 0 && (
              <Counts
                title={t('stats.byCity')}
                counts={emptySearches.map(({ city, count }) => ({
                  name: city ?? t('stats.noCity'),
                  count,
                }))}
              />
            )}
            <Text variant="caption" color="muted">
              {t('stats.anonymous')}
            </Text>
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
