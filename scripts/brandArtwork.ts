import { COLORS } from '@/lib/theme/colors';

const SIZE = 1024;
const CENTRE = SIZE / 2;

// The scene is a path that winds over two hills towards the sun. It extends half its size beyond
// each edge, because Android moves and masks an adaptive icon's layers.
const FAR_HILL_SHAPE =
  'M-512 620 C-200 620 -60 330 250 330 C480 330 700 470 1024 480 S1400 440 1536 440 V1536 H-512 Z';
const NEAR_HILL_SHAPE =
  'M-512 700 C-100 800 200 760 480 680 S900 590 1100 630 S1400 720 1536 720 V1536 H-512 Z';
const PATH_SHAPE = [
  'M-60 1536 C-40 1200 60 1060 230 950 C380 853 566 826 566 748',
  'C566 668 268 668 268 540 C268 452 452 452 452 408 C452 380 400 366 352 338',
  'C440 356 516 374 516 414 C516 478 372 484 372 534 C372 606 748 596 748 752',
  'C748 880 600 930 520 1024 C440 1118 420 1300 440 1536 Z',
].join(' ');
const SUN_ATTRIBUTES = 'cx="716" cy="276" r="104"';

const SKY_COLOR = COLORS.light.primary;
const FAR_HILL_COLOR = '#8F4728';
const NEAR_HILL_COLOR = '#74381F';
const SUN_COLOR = '#F3C3A5';
const PATH_COLOR = COLORS.light.background;

const SCENE = `
  <rect x="-512" y="-512" width="2048" height="2048" fill="${SKY_COLOR}"/>
  <circle ${SUN_ATTRIBUTES} fill="${SUN_COLOR}"/>
  <path d="${FAR_HILL_SHAPE}" fill="${FAR_HILL_COLOR}"/>
  <path d="${NEAR_HILL_SHAPE}" fill="${NEAR_HILL_COLOR}"/>
  <path d="${PATH_SHAPE}" fill="${PATH_COLOR}"/>`;

/** For images that the system tints, of which only the alpha channel counts. */
const SILHOUETTE = `<g fill="#FFFFFF"><circle ${SUN_ATTRIBUTES}/><path d="${PATH_SHAPE}"/></g>`;

function clipToCircle(content: string): string {
  return `
    <clipPath id="circle"><circle cx="${CENTRE}" cy="${CENTRE}" r="${CENTRE}"/></clipPath>
    <g clip-path="url(#circle)">${content}</g>`;
}

function createSvg(content: string, margin = 0): string {
  const viewBox = [-margin, -margin, SIZE + 2 * margin, SIZE + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

/** An adaptive icon shows the middle 72 dp of a 108 dp layer. */
const ADAPTIVE_MARGIN = SIZE / 4;

export const ARTWORK = {
  icon: createSvg(SCENE),
  logo: createSvg(clipToCircle(SCENE)),
  adaptiveIcon: createSvg(SCENE, ADAPTIVE_MARGIN),
  monochromeIcon: createSvg(SILHOUETTE, ADAPTIVE_MARGIN),
  notificationIcon: createSvg(clipToCircle(SILHOUETTE)),
};
