import { texts } from './texts';

export const time = texts(
  {
    minutes: '{{count, number}} min',
    hours: '{{count, number}} h',
    days_one: '1 day',
    days_other: '{{count, number}} days',
    ago: '{{time}} ago',
  },
  {
    minutes: '{{count, number}} dk',
    hours: '{{count, number}} saat',
    days_one: '1 gün',
    days_other: '{{count, number}} gün',
    ago: '{{time}} önce',
  },
);
