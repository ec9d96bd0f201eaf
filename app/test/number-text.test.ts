import { i18n } from '../src/i18n';
import '../src/i18n/every-language';
import { formatNumber, formatScore } from '../src/i18n/format';

test('numbers follow the language, with one format for any number of values', async () => {
  await i18n.changeLanguage('tr');
  expect([formatNumber(12500), formatScore(4)]).toEqual(['12.500', '4,0']);
  await i18n.changeLanguage('en');
  expect([formatNumber(12500), formatScore(4)]).toEqual(['12,500', '4.0']);

  const built = jest.spyOn(Intl, 'NumberFormat');
  expect(i18n.t('common.percent', { value: 1234 })).toBe('1,234%');
  expect(built).not.toHaveBeenCalled();
});
