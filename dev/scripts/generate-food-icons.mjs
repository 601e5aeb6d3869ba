// Extracts the icons that the Google stand-in draws, so that its Go build needs no node_modules.
import { readFileSync, writeFileSync } from 'node:fs';

const standInUrl = new URL('../../server/dev/fakegoogle/', import.meta.url);

function readJson(url) {
  return JSON.parse(readFileSync(new URL(url), 'utf8'));
}

const { icons } = readJson(import.meta.resolve('@iconify-json/noto/icons.json'));
const { name, author, license } = readJson(import.meta.resolve('@iconify-json/noto/info.json'));
const { menus, sideIcons } = readJson(new URL('invented/menus.json', standInUrl));

function getIconBody(iconName) {
  if (!icons[iconName]) {
    throw new Error(`menus.json names the icon "${iconName}", which is not in ${name}`);
  }
  return icons[iconName].body;
}

const iconNames = menus
  .flatMap((menu) => [...menu.dishIcons, ...menu.ingredientIcons])
  .concat(sideIcons)
  .sort();

const output = {
  generatedBy: 'dev/scripts/generate-food-icons.mjs',
  credit: { name, author, license },
  bodyByName: Object.fromEntries(iconNames.map((iconName) => [iconName, getIconBody(iconName)])),
};

writeFileSync(new URL('scene/icons.json', standInUrl), `${JSON.stringify(output, null, 2)}\n`);
