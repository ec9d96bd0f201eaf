import {
  dayOfMonth,
  DEFAULT_DISPLAY_NAME,
  FORMER_USER_NAME,
  yearOf,
  type Band,
  type Currency,
  type Day,
  type Month,
} from '@rental/domain';
import { i18n } from '.';

// These follow the current language. A component that uses them re-renders through useTranslation.

export const CURRENCY_SIGNS: Record<Currency, string> = { TRY: '₺', USD: '$', EUR: '€' };

export const formatNumber = (value: number, minimumFractionDigits = 0): string =>
  i18n.t('common.number', { value, formatParams: { value: { minimumFractionDigits } } });

export const formatScore = (average: number): string => formatNumber(average, 1);

export const formatPercent = (value: number): string => i18n.t('common.percent', { value });

export const formatMoney = (amount: number, currency: Currency): string =>
  CURRENCY_SIGNS[currency] + formatNumber(amount, Number.isInteger(amount) ? 0 : 2);

const IN_THOUSANDS_FROM = 10_000;

/** "₺35–40 bin". */
export function formatBand({ low, high, currency }: Band & { currency: Currency }): string {
  const unit = high >= IN_THOUSANDS_FROM ? 1000 : 1;
  const figure = `${CURRENCY_SIGNS[currency]}${formatNumber(low / unit)}–${formatNumber(high / unit)}`;
  return unit === 1 ? figure : i18n.t('common.thousands', { figure });
}

export const monthNames = (): string[] => i18n.t('common.months').split(' ');

/** Also takes a timestamp, of which it shows the month. */
export const formatMonth = (month: Month): string =>
  `${monthNames()[Number(month.slice(5, 7)) - 1]} ${yearOf(month)}`;

export const formatDay = (day: Day): string => `${dayOfMonth(day)} ${formatMonth(day)}`;

/** The names that nobody chose are shown in the reader's language. */
export function formatName(displayName: string): string {
  if (displayName === FORMER_USER_NAME) return i18n.t('account.formerUser');
  return displayName === DEFAULT_DISPLAY_NAME ? i18n.t('common.tenant') : displayName;
}
