const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { tz } = require('moment-timezone/moment-timezone-utils');
const allTimezones = require('moment-timezone/data/packed/latest.json');

const FIRST_YEAR = 1970;
const YEARS_AHEAD = 30;

/** Every zone's clock changes from before the first paraglider. The library's go on to 2499. */
function timezonesInUse() {
  const { version, links, zones } = allTimezones;
  const unpacked = { version, links, zones: zones.map(tz.unpack) };
  return tz.filterLinkPack(unpacked, FIRST_YEAR, new Date().getFullYear() + YEARS_AHEAD);
}

/** Metro cannot list a folder for the app without bundling all that is in it. */
function routeFiles(root) {
  return readdirSync(path.join(root, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`)
    .sort();
}

/** Writes what the browser build imports from `generated/`. */
function generateFiles(root) {
  const folder = path.join(root, 'generated');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'timezones.json'), JSON.stringify(timezonesInUse()));
  writeFileSync(path.join(folder, 'route-files.json'), JSON.stringify(routeFiles(root)));
}

module.exports = { generateFiles };
