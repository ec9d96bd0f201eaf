import {
  AVERAGE_OF,
  DISTRICT_LEVELS,
  districtLabel,
  notFound,
  placeTitle,
  uuid,
  type Locale,
  type Scene,
} from '@rental/domain';
import type { Reader } from '../../infra/database/tables';
import { readWithEstate } from '../buildings/building-card';
import { readRanking, readSummaries } from '../districts/district-summary';
import { districtAt } from '../places/districts';
import { ADDRESS_COLUMNS, readablePlace } from '../places/place-queries';
import { TEXTS, type Texts } from './texts';

/** All that a picture shows. Chats keep it for ever, so it holds no review's words or photo. */
export interface Picture {
  locale: Locale;
  title: string;
  /** The lines below the title: where it is, and a lit one. */
  district?: string;
  lead?: string;
  scene?: Scene;
  /** The foot holds these, or else the note. */
  scores?: { label: string; score: number | null }[];
  note?: string;
}

type Read = (
  db: Reader,
  parts: string[],
  texts: Texts,
) => Promise<Omit<Picture, 'locale'> | undefined>;

const reviewed = (texts: Texts, count: number) => ({
  lead: texts.reviews(count),
  note: texts.writeFirst,
});

const ofPlace: Read = async (db, parts, texts) => {
  const id = parts.join('/');
  const place =
    uuid.isValidSync(id) &&
    (await readablePlace(db, id)
      .select([...ADDRESS_COLUMNS, 'avgOverall', 'avgOwner', 'avgBuilding', 'reviewCount'])
      .executeTakeFirst());
  if (!place) return undefined;
  return {
    title: placeTitle(place),
    district: districtLabel(place),
    ...reviewed(texts, place.reviewCount),
    scores: (['overall', 'owner', 'building'] as const).map((name) => ({
      label: texts.ratings[name],
      score: place[AVERAGE_OF[name]],
    })),
  };
};

const ofBuilding: Read = async (db, parts, texts) => {
  const id = parts.join('/');
  const building = uuid.isValidSync(id) && (await readWithEstate(db, id));
  if (!building) return undefined;
  return {
    title: building.title,
    district: districtLabel(building),
    scene: building.kind === 'estate' ? 'estate' : 'corner',
    ...reviewed(texts, building.reviewCount),
    scores: (['building', 'location'] as const).map((name) => ({
      label: texts.ratings[name],
      score: building[AVERAGE_OF[name]],
    })),
  };
};

const ofDistrict: Read = async (db, slugs, texts) => {
  const district = districtAt(slugs);
  const level = DISTRICT_LEVELS[slugs.length - 1];
  if (!district?.city || !level) return undefined;
  const summaries = await readSummaries(db, { ...district, city: district.city });
  return {
    title: district[level] ?? '',
    district: districtLabel({ ...district, [level]: null }),
    scene: 'estate',
    ...reviewed(
      texts,
      summaries.reduce((sum, { reviewCount }) => sum + reviewCount, 0),
    ),
    scores: summaries.map(({ type, avgOverall }) => ({
      label: texts.types[type],
      score: avgOverall,
    })),
  };
};

const ofRanking: Read = async (db, slugs, texts) => {
  const { city, county, neighbourhood } = districtAt(slugs) ?? {};
  if (!city || !county || neighbourhood) return undefined;
  const best = (await readRanking(db, { city, county })).slice(0, 3);
  return {
    title: county,
    district: city,
    scene: 'estate',
    lead: texts.ranking,
    note: texts.writeFirst,
    scores: best.map((each, index) => ({
      label: `${index + 1}. ${each.neighbourhood}`,
      score: each.avgOverall,
    })),
  };
};

const READS = new Map([
  ['places', ofPlace],
  ['buildings', ofBuilding],
  ['city', ofDistrict],
  ['districts', ofRanking],
]);

/** The picture of the page at a path such as `city/istanbul`. The path only chooses, and is never drawn. */
export async function readPicture(db: Reader, path: string, locale: Locale): Promise<Picture> {
  const [kind = '', ...parts] = path.split('/');
  const texts = TEXTS[locale];
  const fixed = new Map(Object.entries(texts.pages)).get(kind);
  const picture = fixed ?? (await READS.get(kind)?.(db, parts, texts));
  if (!picture) throw notFound();
  return { locale, ...picture };
}
