import { RATING_COLORS, type LIGHT } from './colors';

interface Facade {
  /** One word for each floor, from the top: `o` is a dark window and `*` a lit one. */
  windows: string;
  pitched?: true;
  far?: true;
  shop?: true;
}

const SCENES = {
  corner: [{ windows: 'o* oo', pitched: true, shop: true }, { windows: 'oo* *oo o*o oo*' }],
  estate: [
    { windows: 'o* oo *o', far: true },
    { windows: '*oo oo* o*o *oo' },
    { windows: '*o o* oo', far: true },
  ],
  wideEstate: [
    { windows: 'oo oo', pitched: true, far: true },
    { windows: 'ooo ooo', pitched: true, far: true },
    { windows: 'o* oo *o' },
    { windows: '*oo oo* o*o *oo' },
    { windows: '*o o* oo' },
    { windows: 'oo oo', pitched: true, far: true, shop: true },
  ],
  street: [
    { windows: 'ooo ooo', pitched: true, far: true },
    { windows: 'oo *o oo' },
    { windows: 'oo oo', pitched: true, far: true, shop: true },
    { windows: 'ooo o** ooo *oo', pitched: true },
    { windows: 'ooo ooo ooo', far: true },
    { windows: 'o* oo', pitched: true },
    { windows: 'oo oo oo', far: true },
  ],
} satisfies Record<string, Facade[]>;

export type Scene = keyof typeof SCENES;

export const FACADES_HEIGHT = 108;
const BAY = 13;
const STOREY = 17;
const EAVES = 2;
const STRIPES = 5;

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const pane = (x: number, y: number) => `M${x} ${y + 2}q0-2 2-2h3q2 0 2 2v6q0 2-2 2h-3q-2 0-2-2z`;

/** A row of facades as one outline for each colour, in the order that they are painted. */
export function drawFacades(scene: Scene, colors: typeof LIGHT) {
  const facades: Facade[] = SCENES[scene];
  const paths = { farFacade: '', nearFacade: '', header: '', lamp: '', onHeader: '', awning: '' };
  let x = EAVES;
  for (const { windows, pitched, far, shop } of facades) {
    const floors = windows.split(' ');
    const width = windows.indexOf(' ') * BAY + 8;
    const top = FACADES_HEIGHT - floors.length * STOREY - 24;
    const span = width + 2 * EAVES;
    const roof = pitched
      ? `M${x - EAVES} ${top + 1}l${span / 2}-15l${span / 2} 15z`
      : box(x - EAVES, top - 3, span, 4) + box(x + width - 14, top - 10, 6, 8);
    paths[far ? 'farFacade' : 'nearFacade'] += box(x, top, width, FACADES_HEIGHT - top) + roof;

    for (const [floor, panes] of floors.entries())
      for (const [bay, light] of [...panes].entries())
        paths[light === '*' ? 'lamp' : 'header'] += pane(
          x + 7 + bay * BAY,
          top + 8 + floor * STOREY,
        );

    paths.header += shop
      ? box(x + 6, FACADES_HEIGHT - 14, width - 12, 14)
      : `M${x + width / 2 - 5} ${FACADES_HEIGHT}v-10a5 5 0 0 1 10 0v10z`;
    for (let stripe = 0; shop && stripe < STRIPES; stripe++)
      paths[stripe % 2 ? 'onHeader' : 'awning'] +=
        `M${x + 2 + stripe * 6} ${FACADES_HEIGHT - 19}h6v4a3 3 0 0 1-6 0z`;
    x += span + 1;
  }
  const fills: Record<string, string> = { ...colors, awning: RATING_COLORS[2].fill };
  return {
    paths: Object.entries(paths).map(([color, d]) => ({ d, fill: fills[color] })),
    width: x - EAVES,
  };
}
