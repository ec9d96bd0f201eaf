import { factOf, factsFor, type FactName } from './facts';
import type { PlaceType } from './place';
import type { Tally } from './tally';

// What a card says of a place.

export const QUOTE_LENGTH = 140;
export const FACTS_ON_A_CARD = 2;

/** Three small letters must come before its end, so that "3." and "Cad." do not end it. */
const FIRST_SENTENCE = /^.{20,}?\p{Ll}{3}[.!?…]+(?= |$)/u;

export function openingOf(body: string): string {
  const text = body.replace(/\s+/g, ' ');
  const opening = [...(FIRST_SENTENCE.exec(text)?.[0] ?? text)];
  if (opening.length <= QUOTE_LENGTH) return opening.join('');
  const cut = opening.slice(0, QUOTE_LENGTH - 1).join('');
  return `${cut.replace(/[,;:.]? \S*$/, '')}…`;
}

/** From the review nearest to the average, so that it does not belie the score. Give the newest first. */
export function quoteOf(reviews: { overall: number; body: string }[]): string | null {
  const sum = reviews.reduce((stars, { overall }) => stars + overall, 0);
  const distance = ({ overall }: { overall: number }) => Math.abs(overall * reviews.length - sum);
  const [typical] = [...reviews].sort((a, b) => distance(a) - distance(b));
  return typical ? openingOf(typical.body) : null;
}

interface Highlight {
  fact: FactName;
  answer: string;
}

/** Problems that at least half reported, and then what at least three in four praised. */
export function highlightsOf(tally: Tally, type: PlaceType): Highlight[] {
  const verdicts = factsFor(type).flatMap((fact) => {
    const { answers = [], headline, problem = false } = factOf(fact);
    const countOf = (...some: string[]) =>
      some.reduce((sum, answer) => sum + (tally.get(`${fact}.${answer}`) ?? 0), 0);
    const total = countOf(...answers);
    if (!headline || total === 0) return [];
    const bad = answers.filter((answer) => (answer === headline) === problem);
    const [commonest = headline] = bad.sort((a, b) => countOf(b) - countOf(a));
    const count = countOf(...bad);
    if (count >= total / 2) return { fact, answer: commonest, praise: false, count };
    if (problem || count > total / 4) return [];
    return { fact, answer: headline, praise: true, count: total - count };
  });
  return verdicts
    .sort((a, b) => Number(a.praise) - Number(b.praise) || b.count - a.count)
    .slice(0, FACTS_ON_A_CARD)
    .map(({ fact, answer }) => ({ fact, answer }));
}
