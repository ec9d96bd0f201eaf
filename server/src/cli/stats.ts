import { Command, InvalidArgumentError } from 'commander';
import { api, check, STATS_DAYS, type DayStats } from '@rental/domain';
import { readStats } from '../features/stats/read-stats';
import { withServices } from './with-services';

const HEADINGS: Record<keyof DayStats, string> = {
  day: 'Day       ',
  accounts: 'New accounts',
  reviews: 'Reviews',
  emptySearches: 'Empty searches',
  adTaps: 'Ad taps',
  longestWaitHours: 'Longest queue wait (h)',
};

const lineOf = (day: DayStats) =>
  Object.entries(HEADINGS)
    .map(([name, heading]) => String(day[name as keyof DayStats]).padStart(heading.length))
    .join('  ');

function readDays(days: string) {
  const { value } = check(api.getStats.input, { days }, new Date());
  if (!value) throw new InvalidArgumentError(`Give a whole number from 1 to ${STATS_DAYS.most}.`);
  return value.days;
}

export const statsCommand = new Command('stats')
  .description('print anonymous daily counts')
  .option('--days <count>', 'how many days, up to today', readDays, STATS_DAYS.usual)
  .action((options: { days?: number }) =>
    withServices(async (services) => {
      const { days, emptySearches } = await readStats(services, options);
      console.log([Object.values(HEADINGS).join('  '), ...days.map(lineOf)].join('\n'));
      if (emptySearches.length > 0) console.log('\nSearches that found nothing, by city');
      for (const { city, count } of emptySearches)
        console.log(`${String(count).padStart(10)}  ${city ?? '(none chosen)'}`);
    }),
  );
