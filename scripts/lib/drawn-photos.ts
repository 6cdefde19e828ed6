/** Village scenes for the README's picture, drawn as shapes so that it shows nobody's real photos. */

import sharp from 'sharp';

/** From the top of the sky down to the nearest silhouette. */
const lights = {
  dusk: ['#5d6b9e', '#f6b27c', '#8a6078', '#2b2238'],
  morning: ['#8fbfd0', '#f7ecd0', '#7fa08a', '#24403a'],
  monsoon: ['#6f8791', '#d5dfd8', '#65837c', '#1f3133'],
  sepia: ['#bfa37c', '#f3e4c6', '#a1825c', '#43301e'],
  grey: ['#9b9b98', '#ecebe6', '#8a8a86', '#262625'],
} as const;

const at = (x: number, y: number, scale: number, shape: string): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;

const fronds = [-165, -125, -85, -45, -10, 25, 160]
  .map((turn) => `<path transform="rotate(${turn})" d="M0 0Q14-9 27 3Q13-3 0 0"/>`)
  .join('');
const palm = `<path d="M-2 0Q0-35 7-62L9-62Q4-35 3 0Z"/>${at(8, -62, 1, fronds)}`;
const boat =
  '<path d="M-42-12Q0 2 44-14Q28 4 0 4T-42-12M-2-4V-62H-1V-4M1-60Q30-38 22-12H2Q8-36 1-60M-24-6Q-15-22-5-4"/>';
const house = '<path d="M-22 0V-18H-30L-17-35H17L30-18H22V0H5V-14H-4V0Z"/>';
const person = '<circle cy="-45" r="5"/><path d="M-8 0L-7-31Q-7-39 0-39T7-31L8 0Z"/>';
const birds =
  '<path d="M0 0Q4-4 7 1Q10-4 14 0Q10-2 7 3Q4-2 0 0M20-8Q23-11 25-7Q28-11 31-8Q28-9 25-5Q23-9 20-8"/>';
const bank = '<path d="M0 122Q60 112 120 120T200 118V150H0Z"/>';

const scenes = {
  river: at(96, 120, 1.1, boat) + at(150, 104, 0.3, boat) + at(45, 42, 0.9, birds),
  family:
    bank +
    at(30, 122, 1.2, palm) +
    [1.15, 0.7, 0.55, 1.05, 0.85].map((tall, n) => at(66 + n * 18, 124, tall, person)).join(''),
  home: bank + at(88, 120, 1.2, house) + at(132, 124, 1.15, palm) + at(152, 125, 0.8, palm),
  walk: bank + at(88, 121, 1.2, person) + at(106, 122, 0.65, person) + at(115, 40, 1, birds),
};

export type Scene = keyof typeof scenes;
export type Light = keyof typeof lights;

export function drawPhoto(scene: Scene, light: Light): Promise<Buffer> {
  const [sky, glow, far, near] = lights[light];
  const sunX = 55 + ((scene.length * 37 + light.length * 23) % 90);
  const farTrees = Array.from(
    { length: 26 },
    (_, n) => `<circle cx="${n * 8}" cy="97" r="${6 + ((n * n + sunX) % 5)}"/>`,
  ).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 200 150">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${glow}"/></linearGradient>
    <linearGradient id="water" y1="1.6" y2="0" x2="0"><stop stop-color="${sky}"/><stop offset="1" stop-color="${glow}"/></linearGradient>
    <rect width="200" height="98" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="64" r="13" fill="#fff" opacity="0.65"/>
    <g fill="${far}">${farTrees}</g>
    <rect y="97" width="200" height="53" fill="url(#water)"/>
    <g fill="${near}">${scenes[scene]}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
