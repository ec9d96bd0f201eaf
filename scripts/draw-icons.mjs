// Draws the phone icons in app/assets from app/public/icon.svg. Run it after changing that.
import { mkdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

const tile = readFileSync('app/public/icon.svg', 'utf8');
const mark = tile.replace(/<rect[^>]*>/, '');

// One path, so that the star becomes a hole in the house.
const outlines = [...mark.matchAll(/ d="([^"]+)"/g)].map(([, path]) => `M0 0${path}`).join('');
const stencil = mark.replace(
  /<path.*\/>/s,
  `<path d="${outlines}" fill="#fff" fill-rule="evenodd"/>`,
);

/** Android crops a launcher icon to its middle two thirds. */
const padded = (svg) => svg.replace('viewBox="0 0 64 64"', 'viewBox="-18 -18 100 100"');

const draw = (svg, size) => sharp(Buffer.from(svg)).resize(size);

const ICONS = {
  // iOS rounds the corners itself, and refuses transparency.
  icon: draw(tile.replace(/ rx="\d+"/, ''), 1024).removeAlpha(),
  'launcher-foreground': draw(padded(mark), 432),
  'launcher-monochrome': draw(padded(stencil), 432),
  notification: draw(stencil, 96),
  splash: draw(tile, 512),
};

mkdirSync('app/assets', { recursive: true });
for (const [name, image] of Object.entries(ICONS))
  await image.png({ compressionLevel: 9 }).toFile(`app/assets/${name}.png`);
