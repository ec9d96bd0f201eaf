const ONES = ['', 'i', 'si', 'ü', 'ü', 'i', 'sı', 'si', 'i', 'u'];
const TENS = ['', 'u', 'si', 'u', 'ı', 'si', 'ı', 'i', 'i', 'ı'];

/** The ending for "so many of them", which follows the number's last spoken word: 3’ü, 6’sı, 40’ı. */
export const turkishEnding = (count: number): string =>
  [ONES[count % 10], TENS[(count % 100) / 10]].find(Boolean) ?? (count % 1000 ? 'ü' : 'i');
