import { turkishEnding } from '../src/i18n/turkish-ending';

test.each('1’i 2’si 6’sı 10’u 19’u 20’si 40’ı 100’ü 160’ı 1000’i 2300’ü'.split(' '))(
  'a count is written %s',
  (written) => {
    const [count, ending] = written.split('’');
    expect(turkishEnding(Number(count))).toBe(ending);
  },
);
