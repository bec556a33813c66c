/** One outlined path on a 132 x 132 canvas. Without `fill` it is a bare line. */
export type Shape = { path: string; fill?: 'paper' | 'highlight' };

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`;
}

function drawBox(x: number, y: number, width: number, height: number, radius = 6): string {
  const drawCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const innerWidth = width - radius * 2;
  const innerHeight = height - radius * 2;
  return `M${x + radius} ${y}h${innerWidth}${drawCorner(1, 1)}v${innerHeight}${drawCorner(-1, 1)}h${-innerWidth}${drawCorner(-1, -1)}v${-innerHeight}${drawCorner(1, -1)}Z`;
}

export const ILLUSTRATION_SHAPES = {
  map: [
    { path: 'M16 44l34-12v60l-34 12Z', fill: 'paper' },
    { path: 'M50 32l32 12v60l-32-12Z', fill: 'highlight' },
    { path: 'M82 44l34-12v60l-34 12Z', fill: 'paper' },
  ],
  drone: [
    { path: 'M18 32h32M82 32h32M34 32v14h64V32M55 66l-5 10M66 66v10M77 66l5 10' },
    { path: drawBox(50, 38, 32, 19, 8), fill: 'highlight' },
    { path: 'M32 86h68l12 20H20Z', fill: 'paper' },
    { path: 'M55 86h22l4 20H51Z', fill: 'highlight' },
  ],
  file: [
    { path: 'M36 24h40l20 20v64H36Z', fill: 'paper' },
    { path: 'M76 24v20h20Z', fill: 'highlight' },
    { path: 'M50 66l20-7 12 16-8 18-24-5Z', fill: 'highlight' },
  ],
  search: [
    { path: drawBox(26, 28, 64, 76), fill: 'paper' },
    { path: 'M39 45h36M39 60h16M39 75h12M95 91l17 17' },
    { path: drawCircle(82, 78, 18), fill: 'highlight' },
  ],
  offline: [
    { path: drawCircle(92, 48, 17), fill: 'highlight' },
    { path: 'M40 94a19 19 0 0 1-2-38 26 26 0 0 1 50 3 17.5 17.5 0 0 1 4 35Z', fill: 'paper' },
    { path: 'M55 63l18 18M73 63L55 81' },
  ],
  message: [
    {
      path: 'M60 58h46a6 6 0 0 1 6 6v26a6 6 0 0 1-6 6h-4v12L88 96H60a6 6 0 0 1-6-6V64a6 6 0 0 1 6-6Z',
      fill: 'highlight',
    },
    {
      path: 'M26 30h56a6 6 0 0 1 6 6v32a6 6 0 0 1-6 6H46L32 87V74h-6a6 6 0 0 1-6-6V36a6 6 0 0 1 6-6Z',
      fill: 'paper',
    },
    { path: 'M35 45h38M35 59h24' },
  ],
  team: [
    { path: drawCircle(87, 50, 12), fill: 'paper' },
    { path: 'M62 96a25 25 0 0 1 50 0Z', fill: 'paper' },
    { path: drawCircle(51, 46, 15), fill: 'highlight' },
    { path: 'M20 101a31 31 0 0 1 62 0Z', fill: 'highlight' },
  ],
  chart: [
    { path: drawBox(27, 68, 20, 34, 3), fill: 'paper' },
    { path: drawBox(56, 30, 20, 72, 3), fill: 'highlight' },
    { path: drawBox(85, 50, 20, 52, 3), fill: 'paper' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;
