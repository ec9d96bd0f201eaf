/** The date in Turkey, as YYYY-MM-DD, which is how Swedish writes dates. */
export const today = (now: Date): string =>
  now.toLocaleDateString('sv', { timeZone: 'Europe/Istanbul' });
