import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function onPath(...names: string[]) {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((file) => existsSync(file));
}

/** With none on the path, Playwright uses its own download. */
export const wholeChromium =
  process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');

/** The shell draws no window of its own, which halves a test's time. It cannot ask for a camera. */
export const quickestChromium = onPath('chromium-headless-shell') ?? wholeChromium;
