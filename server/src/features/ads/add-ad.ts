import { currentDay, check, choice, fields, line, LOCALES, rule } from '@rental/domain';
import { OperatorError } from '../../infra/operator-error';
import type { Services } from '../../infra/services';
import { resolveDistrict } from '../places/districts';

/** Three times the size at which the app shows it. */
const IMAGE_EDGE = 216;
const TITLE = { min: 1, max: 60 };
const TEXT = { min: 1, max: 140 };
const OTHER = { min: 1, max: 2000 };

/** What each option takes: both its help and its error. */
export const AD_OPTIONS = {
  title: `a headline of at most ${TITLE.max} characters`,
  text: `a line of at most ${TEXT.max} characters`,
  link: 'a URL that starts with https://',
  locale: `the language of its readers: ${LOCALES.join(' or ')}`,
  city: "one of Turkey's 81 cities",
  until: 'the last day, today or later, as YYYY-MM-DD',
  image: 'a JPEG, PNG, WebP or SVG file',
};

export type NewAd = { [Name in Exclude<keyof typeof AD_OPTIONS, 'image'>]?: string } & {
  image?: string | Buffer;
};

/** A name before an @ would let one site's link pass for another's. */
const isHttpsUrl = (link: string) =>
  /^https:\/\/[^/@\s]+(?:\/\S*)?$/i.test(link) && URL.canParse(link);

const isDay = (day: string) => new Date(day).toJSON()?.slice(0, 10) === day;

const newAdOn = (firstDay: string) =>
  fields({
    title: line(TITLE).required(),
    text: line(TEXT),
    link: line(OTHER).test(rule('invalid', isHttpsUrl)).required(),
    locale: choice(LOCALES).required(),
    city: line(OTHER).test(rule<string>('invalid', (city) => 'city' in resolveDistrict({ city }))),
    until: line(OTHER).test(rule<string>('invalid', (day) => isDay(day) && day >= firstDay)),
  });

const complaint = (option: string) =>
  `--${option} must be ${AD_OPTIONS[option as keyof typeof AD_OPTIONS]}.`;

async function squareJpeg(image: string | Buffer) {
  // Loaded on first use, since every command, the server included, imports this file.
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(image, { autoOrient: true })
      .resize(IMAGE_EDGE, IMAGE_EDGE)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw new OperatorError(`${complaint('image')} ${(error as Error).message}`);
  }
}

/** Gives the new ad's id. */
export async function addAd({ db, now }: Services, { image, ...given }: NewAd): Promise<string> {
  const { value, errors } = check(newAdOn(currentDay(now())), given, now());
  if (errors) throw new OperatorError(errors.map(({ field }) => complaint(field)).join('\n'));
  const { until, ...ad } = value;
  const { id } = await db
    .insertInto('ads')
    .values({
      ...ad,
      ...resolveDistrict(ad),
      link: new URL(ad.link).href,
      lastDay: until,
      image: image === undefined ? null : await squareJpeg(image),
      createdAt: now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
