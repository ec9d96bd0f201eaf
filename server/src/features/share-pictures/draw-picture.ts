import {
  drawFacades,
  FACADES_HEIGHT,
  HOUSE,
  houseHeight,
  LIGHT,
  RATING_COLORS,
  SHARE_PICTURE,
  STAR,
  STAR_ON_HOUSE,
  type Scene,
  type Stars,
} from '@rental/domain';
import { sharp } from '../../infra/sharp';
import { drawText, type Line } from './draw-text';
import type { Picture } from './read-picture';
import { TEXTS } from './texts';

const { width: WIDTH, height: HEIGHT } = SHARE_PICTURE;
const MARGIN = 64;
/** Where the teal ends and the paper begins. */
const GROUND = 460;
const FOOT_MIDDLE = (GROUND + HEIGHT) / 2;
const FACADES_SCALE = 2.6;
const LOGO_WIDTH = 48;
const BADGE_WIDTH = 104;
const SCORE_WIDTH = (WIDTH - 2 * MARGIN) / 3;

/** Shapes are SVG, which holds no text. Words are drawn by themselves and laid over it. */
interface Part {
  shapes?: string;
  words?: {
    lines: Line[];
    left: number;
    middle: number;
    width: number;
    height: number;
    centred?: true;
  }[];
}

const at = (left: number, top: number, scale: number, shapes: string) =>
  `<g transform="translate(${left} ${top}) scale(${scale})">${shapes}</g>`;

function ground(scene: Scene): Part {
  const { paths, width } = drawFacades(scene, LIGHT);
  const facades = paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  const [left, top] = [
    WIDTH - MARGIN / 2 - width * FACADES_SCALE,
    GROUND - FACADES_HEIGHT * FACADES_SCALE,
  ];
  return {
    shapes: `<rect width="${WIDTH}" height="${HEIGHT}" fill="${LIGHT.canvas}"/>
      <rect width="${WIDTH}" height="${GROUND}" fill="${LIGHT.header}"/>
      ${at(left, top, FACADES_SCALE, facades)}`,
  };
}

function brand(name: string): Part {
  const logo = `<path d="${HOUSE}" fill="${LIGHT.onHeader}"/>
    <path d="${STAR}" transform="${STAR_ON_HOUSE}" fill="${LIGHT.lampEdge}"/>`;
  const lines = [{ text: name, size: 36, color: LIGHT.onHeader, bold: true }];
  return {
    shapes: at(MARGIN, 44, 1, logo),
    words: [{ lines, left: MARGIN + LOGO_WIDTH + 16, middle: 69, width: 600, height: 50 }],
  };
}

function heading({ title, district = '', lead = '' }: Picture): Part {
  // A title covers about the same area however long it is.
  const size = Math.min(72, Math.round(440 / Math.sqrt(title.length)));
  const lines = [
    { text: title, size, color: LIGHT.onHeader, bold: true },
    { text: district, size: 36, color: LIGHT.onHeaderMuted },
    { text: lead, size: 36, color: LIGHT.lamp, bold: true },
  ];
  return { words: [{ lines, left: MARGIN, middle: 276, width: 730, height: 304 }] };
}

function badge(label: Line, score: number, numeral: string, left: number): Part {
  const { fill, edge, numeral: color } = RATING_COLORS[Math.round(score) as Stars];
  const house = `<path d="${HOUSE}" fill="${fill}" stroke="${edge}" stroke-linejoin="round"/>`;
  const box = { middle: FOOT_MIDDLE, height: 110 };
  return {
    shapes: at(left, FOOT_MIDDLE - houseHeight(BADGE_WIDTH) / 2, BADGE_WIDTH / LOGO_WIDTH, house),
    words: [
      {
        ...box,
        lines: [{ text: numeral, size: 46, color, bold: true }],
        left,
        width: BADGE_WIDTH,
        centred: true,
      },
      {
        ...box,
        lines: [label],
        left: left + BADGE_WIDTH + 16,
        width: Math.floor(SCORE_WIDTH) - BADGE_WIDTH - 28,
      },
    ],
  };
}

function foot({ locale, scores = [], note = '' }: Picture): Part[] {
  const size = scores.some(({ label }) => label.length > 12) ? 27 : 34;
  const badges = scores
    .flatMap(({ label, score }) => (score === null ? [] : { label, score }))
    .map(({ label, score }, index) => {
      const numeral = score.toLocaleString(locale, { minimumFractionDigits: 1 });
      const line = { text: label, size, color: LIGHT.text, bold: true };
      return badge(line, score, numeral, MARGIN + index * SCORE_WIDTH);
    });
  if (badges.length > 0) return badges;
  const lines = [{ text: note, size: 40, color: LIGHT.accent, bold: true }];
  return [
    {
      words: [{ lines, left: MARGIN, middle: FOOT_MIDDLE, width: WIDTH - 2 * MARGIN, height: 110 }],
    },
  ];
}

export async function drawPicture(picture: Picture): Promise<Buffer> {
  const parts = [
    ground(picture.scene ?? 'corner'),
    brand(TEXTS[picture.locale].appName),
    heading(picture),
    ...foot(picture),
  ];
  const layers = [];
  // One after another, so that a picture takes one thread.
  for (const { lines, left, middle, centred, ...box } of parts.flatMap(({ words = [] }) => words)) {
    const text = await drawText(lines, box);
    const indent = centred ? (box.width - text.raw.width) / 2 : 0;
    layers.push({
      ...text,
      left: Math.round(left + indent),
      top: Math.round(middle - text.raw.height / 2),
    });
  }
  const shapes = parts.map((part) => part.shapes).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).composite(layers).removeAlpha().png().toBuffer();
}
