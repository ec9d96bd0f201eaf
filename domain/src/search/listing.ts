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

/** Pasted text as a search that fits the limit: each link gives way to the words in it. Nothing is fetched. */
export const searchText = (pasted: string): string =>
  [...cleanLine(pasted.replace(LINK, (_link, path: string) => wordsOfPath(path)))]
    .slice(0, LENGTHS.query.max)
    .join('');

/** What listings say of every flat. Many are also the names of villages and streets. */
export const LISTING_WORDS = new Set(
  `ilan ilani detay emlak konut daire dairesi ev isyeri ofis dukkan dubleks studyo esyali esyasiz bos sifir
  temiz genis ferah aydinlik luks lux firsat acil uygun masrafsiz manzarali balkonlu asansorlu otoparkli
  kombili dogalgazli havuzlu bahceli guvenlikli cephe cepheli yakin yakini yaninda karsisi uzeri uzerinde
  metroya merkezi merkezde konumda binada sitede ara kat ve ile icin maps place`.split(/\s+/),
);
