import { isInTurkey, type Point } from '../geo';
import { cleanLine, withLatinDigits } from '../text';

const LONGEST_LINK = 4000;
const DEGREES = '(-?\\d{1,3}\\.\\d+)';

/** In a link, the marked place comes before the middle of the view. */
const FORMS = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `(?:\\b(?:q|query|pt|coordinate|destination|daddr)|\\[point\\])=(?:loc:)?${DEGREES}[, ]+${DEGREES}`,
  `(?:@|\\bll=|\\bcp=)${DEGREES}[,~]${DEGREES}`,
  // Three decimals at least: with fewer it is a price, or no building's position.
  '(?<![\\d.,])(-?\\d{1,3}[.,]\\d{3,})[°NKED ]*[,;/ ] *(-?\\d{1,3}[.,]\\d{3,})',
].map((form) => new RegExp(form));

const WITH_MINUTES =
  /(\d{1,3}) ?° ?(\d{1,2}(?:[.,]\d+)?) ?['′’](?: ?(\d{1,2}(?:[.,]\d+)?) ?(?:["″”]|''))?/g;

const toNumber = (figure = '0') => Number(figure.replace(',', '.'));

/** Reads coordinates, or a map link that holds them. A shortened link holds none. */
export function parsePoint(typed: string): Point | null {
  const text = withLatinDigits(cleanLine(typed.slice(0, LONGEST_LINK)))
    .replace(/%([2-5][\da-f])/gi, (_escape, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .replace(/\+/g, ' ')
    .replace(WITH_MINUTES, (_angle, degrees: string, minutes: string, seconds?: string) =>
      (toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600).toFixed(6),
    );
  const match = FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!match) return null;

  const asWritten = { lat: toNumber(match[1]), lon: toNumber(match[2]) };
  const swapped = { lat: asWritten.lon, lon: asWritten.lat };
  // Yandex's links put the longitude first. In the east of Turkey the figures alone cannot tell.
  const isSwapped = /\byandex\./.test(text) || (!isInTurkey(asWritten) && isInTurkey(swapped));
  return isSwapped ? swapped : asWritten;
}
