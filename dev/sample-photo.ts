import sharp from 'sharp';
import type { Random } from './random';

const WALLS = ['#EFE6D8', '#DDE7E3', '#F1DFD3', '#E2E4EE'];
const FABRICS = ['#3F6F6A', '#B5653F', '#4C5F8A', '#8A7A4C'];

/** A drawing of a room, as a JPEG. `grain` makes it as hard to compress as a photograph. */
export function samplePhoto(random: Random, { width = 960, grain = false } = {}): Promise<Buffer> {
  const height = width * 0.75;
  const [window, sofa] = [random.between(60, 220), random.between(50, 170)];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300">
    <path d="M0 0h400v300H0z" fill="${random.pick(WALLS)}"/>
    <path d="M0 225h400v75H0z" fill="#B98F62"/><path d="M0 219h400v7H0z" fill="#FFF"/>
    <g transform="translate(${window} 40)">
      <path d="M0 0h120v105H0z" fill="#BFE0F2"/><path d="M0 105V70h25V50h30v30h30V60h35v45z" fill="#93B3C6"/>
      <path d="M0 0h120v105H0zM60 0v105" fill="none" stroke="#FFF" stroke-width="6"/>
    </g>
    <g transform="translate(${sofa} 170)" fill="${random.pick(FABRICS)}" stroke="#0002">
      <ellipse cx="85" cy="98" rx="120" ry="16" fill="#EADFCB" stroke="none"/>
      <rect x="10" width="150" height="55" rx="12"/><rect y="38" width="170" height="40" rx="10"/>
      <path d="M195 75V-20" stroke="#444" stroke-width="3"/><path d="M177-15l8-28h20l8 28z" fill="#F2C66B"/>
    </g></svg>`;
  const noise = {
    width,
    height,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', sigma: 40 },
  } as const;
  return sharp(Buffer.from(drawing))
    .composite(grain ? [{ input: { create: noise }, blend: 'overlay' }] : [])
    .jpeg()
    .toBuffer();
}
