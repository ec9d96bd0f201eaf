import { compareTurkish, foldedWords } from '@rental/domain';

const capitalise = (text) =>
  text.replace(/(?<=^|[ .(-])(?!ve )\p{Ll}/gu, (letter) => letter.toLocaleUpperCase('tr'));

/** Words that the post office typed with I for İ. Stored places follow by a migration. */
const UNDOTTED = /Cumhurıyet|Efendı|Yavuzselım|Yenı|Hatıp|Fatıh|İshakçelebı/g;
const dotted = (word) => word.replaceAll('ı', 'i');

const tidy = (name) =>
  capitalise(name.replace(/\.(?=\S)/g, '. ').replace(/ ?osb(?=$| |\d)/gi, ' OSB '))
    .replace(UNDOTTED, dotted)
    .replace(/\s+/g, ' ')
    .trim();

/** Turns a postal row into the name of the neighbourhood or village that a tenant would pick. */
function toName(row) {
  const [, parent, parentKind] = /\(([^()]+) (Köyü|Beldesi)\)$/.exec(row) ?? [];
  const own = row.replace(/\s*\([^()]*\)/g, ' ').replace(/\s+(?:Mah|Mh)\b\.?/g, '');
  const isIndustrialZone = /osb\b/i.test(own);

  if (parentKind === 'Beldesi') return tidy(`${own} (${parent})`);
  if (parentKind === 'Köyü' && !isIndustrialZone) return tidy(`${parent} Köyü`);
  // Summer pastures are listed after their village's name.
  return tidy(own.replace(/ Köyü? \S.*$/, ' Köyü'));
}

export function toNeighbourhoods(rows) {
  // A parent in brackets has lost the case of its first letter, and with it the dot of İ or I.
  // The village's own row is right, so it comes last and wins.
  const bracketedFirst = rows.toSorted((a, b) => Number(b.endsWith(')')) - Number(a.endsWith(')')));
  const byKey = new Map(
    bracketedFirst.map(toName).map((name) => [foldedWords(name[0]) + name.slice(1), name]),
  );
  return [...byKey.values()].sort(compareTurkish);
}
