/** A house that is also a speech bubble, in a box of 48 by 52. */
export const HOUSE =
  'M21.7 1.9a4 4 0 0 1 4.6 0l18.5 12.6A5 5 0 0 1 47 18.6V38a7 7 0 0 1-7 7H20l-9 6v-6H8a7 7 0 0 1-7-7V18.6a5 5 0 0 1 2.2-4.1z';

/** In a box of 24 by 24. */
export const STAR = 'M12 2.2l3.1 6.2 6.8 1-4.9 4.8 1.1 6.8-6.1-3.2L5.9 21 7 14.2 2.1 9.4l6.8-1z';

export const houseHeight = (width: number) => Math.round((width * 52) / 48);

/** Puts the star on the house, which makes the logo. */
export const STAR_ON_HOUSE = 'translate(9.6 11) scale(1.2)';
