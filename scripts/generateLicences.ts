/** Writes assets/licences.json, which the Licences screen shows, from the app's dependencies. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';

/** Joins hard-wrapped lines, so that the text wraps to the phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const licences = Object.keys(packageJson.dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { license = 'See the text' } = JSON.parse(readText('package.json')) as { license?: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readText);
  return { name, identifier: license, text: unwrapParagraphs(texts.join('\n\n')) || license };
});

writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
