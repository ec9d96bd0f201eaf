import { parseAddress } from '../address/parse';
import { LENGTHS } from '../limits';
import { cleanLine } from '../text';

const LINK = /(?:https?:\/\/[^\s/]+|\b[\w.-]+\.(?:com|net|org|io|tr)(?=\/))([^\s?#]*)\S*/gi;

/** A link's path spells 2+1 as "2-plus1" or "2-1", and Kadıköy'de as "kadikoy-de". */
const wordsOfPath = (path: string) =>
  (new URLSearchParams(`path=${path.replace(/&/g, ' ')}`).get('path') ?? '')
    .replace(/[@!=].*/, '')
    .replace(/(?<!\d|no-)(\d)(?:-?plus-?|-arti-|[- ])([0-2])(?!\d)/gi, '$1+$2')
    .replace(/-n?[dt][ae](?=-)|\d{6,}|\.html?$/gi, '')
    .replace(/[-_]/g, ' ')
    .replace(/\//g, ', ');

/** As much of a listing as the search box takes. */
export const LONGEST_PASTE = 4000;

/** Room for a district before the street. */
const BEFORE_ADDRESS = 70;

/** A long listing from a little before its address, which often comes last. */
function fromAddress(text: string): string {
  const { street, estate, building } = parseAddress(text);
  const end = [street, estate, building].find((part) => part?.label)?.end ?? 0;
  return end > BEFORE_ADDRESS ? text.slice(text.indexOf(' ', end - BEFORE_ADDRESS) + 1) : text;
}

/** Pasted text as a search that fits the limit: each link gives way to the words in it. Nothing is fetched. */
export function searchText(pasted: string): string {
  const { max } = LENGTHS.query;
  const text = cleanLine(pasted.replace(LINK, (_link, path: string) => wordsOfPath(path)));
  return [...(text.length > max ? fromAddress(text) : text)].slice(0, max).join('');
}

/** What listings say of every flat. Many are also the names of villages and streets. */
export const LISTING_WORDS = new Set(
  `ilan ilani detay emlak konut daire dairesi ev isyeri ofis dukkan dubleks studyo esyali esyasiz bos sifir
  temiz genis ferah aydinlik luks lux firsat acil uygun masrafsiz manzarali balkonlu asansorlu otoparkli
  kombili dogalgazli havuzlu bahceli guvenlikli cephe cepheli yakin yakini yaninda karsisi uzeri uzerinde
  metroya merkezi merkezde konumda binada sitede ara kat ve ile icin maps place`.split(/\s+/),
);
