import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WATCH_COLORS } from '@/watch/colors';

import { ARTWORK } from './brandArtwork';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const WEAR_RESOURCES = 'watch/wear/src/main/res';

const IMAGES = [
  { filePath: 'assets/images/icon.png', svg: ARTWORK.icon, sizePx: 1024 },
  { filePath: 'assets/images/adaptive-icon.png', svg: ARTWORK.adaptiveIcon, sizePx: 1024 },
  { filePath: 'assets/images/monochrome-icon.png', svg: ARTWORK.monochromeIcon, sizePx: 1024 },
  { filePath: 'assets/images/notification-icon.png', svg: ARTWORK.notificationIcon, sizePx: 96 },
  { filePath: 'assets/images/logo.png', svg: ARTWORK.logo, sizePx: 512 },
  { filePath: `${WEAR_RESOURCES}/drawable-nodpi/logo.png`, svg: ARTWORK.logo, sizePx: 144 },
  {
    filePath: `${WEAR_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    svg: ARTWORK.adaptiveIcon,
    sizePx: 432,
  },
];

function writeProjectFile(filePath: string, content: string | Uint8Array): void {
  const absolutePath = path.join(PROJECT_DIRECTORY, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
  console.log(filePath);
}

function renderPng(svg: string, sizePx: number): Uint8Array {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

function createColorResources(): string {
  const elements = Object.entries(WATCH_COLORS).map(
    ([name, value]) => `  <color name="${name}">${value}</color>\n`,
  );
  const header = '<!-- Generated from watch/colors.ts by scripts/generateBrandAssets.ts. -->';
  return `${header}\n<resources>\n${elements.join('')}</resources>\n`;
}

for (const { filePath, svg, sizePx } of IMAGES) writeProjectFile(filePath, renderPng(svg, sizePx));
writeProjectFile(`${WEAR_RESOURCES}/values/colors.xml`, createColorResources());
