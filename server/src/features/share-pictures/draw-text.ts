import { createRequire } from 'node:module';
import escapeMarkup from 'escape-html';
import { sharp } from '../../infra/sharp';

const FONT_FILES = [
  'roboto/400Regular/Roboto_400Regular.ttf',
  'roboto/700Bold/Roboto_700Bold.ttf',
  'vazirmatn/700Bold/Vazirmatn_700Bold.ttf',
].map((file) => createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));

/** What those fonts lack, such as emoji, would be drawn as boxes. They have Latin, Greek, Cyrillic and Arabic. */
const NOT_IN_FONTS =
  /[^ -~\u00A0-\u017FƏə\u0218-\u021B\u0386-\u03CE\u0400-\u0481\u048A-\u0513،؛؟\u0621-\u063A\u0640-\u064A\u0660-\u0669\u06F0-\u06F9پچڕژڤکگڵھۆیێە–—‘’“”•…€₺№]/gu;

/** Loose accents go too: a pile of them would reach across the picture. */
const drawable = (text: string) =>
  text.replace(/\p{M}/gu, '').replace(NOT_IN_FONTS, ' ').replace(/ +/g, ' ').trim();

/** sharp takes one font file with each text, and remembers it from then on. */
async function loadFonts() {
  for (const fontfile of FONT_FILES)
    await sharp({ text: { text: '.', fontfile } })
      .raw()
      .toBuffer();
}
let fontsLoaded: Promise<void> | undefined;

export interface Line {
  text: string;
  size: number;
  color: string;
  bold?: boolean;
}

/** Without it, a line that starts in Arabic would move to the right. */
const LEFT_TO_RIGHT = '\u200E';

/** No ligatures: that of f and i has no dot, and so reads as fı. */
const markupOf = ({ text, size, color, bold }: Line) =>
  `<span font="${bold ? 'Bold' : ''} ${size}" font_features="liga=0" color="${color}">${LEFT_TO_RIGHT}${escapeMarkup(text)}</span>`;

/** Wraps lines within a box, and shrinks them if they do not fit. */
export async function drawText(lines: Line[], box: { width: number; height: number }) {
  await (fontsLoaded ??= loadFonts());
  const text = lines
    .map((line) => ({ ...line, text: drawable(line.text) }))
    .filter((line) => line.text)
    .map(markupOf)
    .join('\n');
  const { data, info } = await sharp({
    text: {
      text,
      font: 'Roboto, Vazirmatn',
      width: box.width,
      wrap: 'word-char',
      spacing: 6,
      rgba: true,
    },
  })
    .resize({ ...box, fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { input: data, raw: { width, height, channels } };
}
