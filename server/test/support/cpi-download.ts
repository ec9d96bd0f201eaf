import shipped from '@rental/data/cpi.json';
import { addMonths } from '@rental/domain';

const sum = (months) => months.reduce((total, { index }) => total + index, 0);

/** Invented months after the shipped ones, in each of which prices rise by `percent`. */
export function laterMonths(count, percent) {
  const cpi = [...shipped];
  while (cpi.length < shipped.length + count) {
    const { month, index } = cpi.at(-1);
    const next = { month: addMonths(month, 1), index: Math.round(index * (100 + percent)) / 100 };
    const ratio = sum([...cpi.slice(-11), next]) / sum(cpi.slice(-23, -11));
    cpi.push({ ...next, twelveMonthAverage: Math.round((ratio - 1) * 10_000) / 100 });
  }
  return cpi.slice(shipped.length);
}

/** Laid out as TÜİK's download is, with rows of other series among those that matter. */
export function cpiDownload(months) {
  const figure = (value) => String(value).replace('.', ',');
  const rows = [
    [
      'Coğrafi Kapsam (TR)',
      'Sınıflama Düzeyi (TUFE)',
      'Endeks-Değişim (1)',
      'Zaman (2005-01)',
      'Gözlem Değeri',
      'Zaman Formatı',
    ],
    ...months.flatMap(({ month, index, twelveMonthAverage }) =>
      [
        ['TÜFE', 'Endeks', month, figure(index)],
        ['TÜFE', 'Bir önceki aya göre değişim oranı (%)', month, '1,11'],
        ["Ana harcama grupları (2'li düzey)", 'Endeks', month, '99,9'],
        ['TÜFE', 'Oniki aylık ortalamalara göre değişim (%)', month, figure(twelveMonthAverage)],
      ].map((cells) => ['Türkiye', ...cells, '']),
    ),
  ];
  return `\uFEFF${rows.map((row) => `"${row.join('";"')}"\r\n`).join('')}`;
}
