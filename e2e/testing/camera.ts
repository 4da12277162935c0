import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { wholeChromium } from './chromium';
import { test as base } from './fixtures';

export const sample = (name: string) => resolve('samples', name);

/** The samples' dates are fixed, so tests that read them live on a fixed day. */
const SAMPLE_DAY = '2027-07-15T10:00:00+02:00';

/** A browser whose camera looks at the sample medical, on `SAMPLE_DAY`. */
export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      // Chromium plays a single JPEG as a video when it has this extension.
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      const video = join(folder, 'medical.mjpeg');
      await copyFile(sample('medical.jpg'), video);
      await use({
        ...launchOptions,
        executablePath: wholeChromium,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
      });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  permissions: [['camera'], { option: true }],

  server: async ({ server }, use) => {
    server.clock.set(SAMPLE_DAY);
    await use(server);
  },
});
