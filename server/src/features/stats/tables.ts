export type CountName = 'emptySearches' | 'adTaps' | 'longestWaitMinutes';

declare module '../../infra/database/tables' {
  interface Tables {
    dailyCounts: { day: string; name: CountName; city: string; value: number };
  }
}
