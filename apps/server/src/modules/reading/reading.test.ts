import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { cornersParameter, readingApi } from '@tandem/core/api/reading';
import { writePdf } from '../../adapters/pdf/testing/write-pdf';
import { connect } from '../../testing/client';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const sample = (name) => readFileSync(new URL(`../../../../../samples/${name}`, import.meta.url));

let pilot;
beforeEach(async () => {
  server.clock.set('2027-01-06T10:00:00Z');
  pilot = await server.signIn();
});

const read = (image) => pilot.call(readingApi.read, { image });

describe('reading a photo', () => {
  it.each(JSON.parse(sample('truth.json').toString()))('reads $file', async (truth) => {
    const { type, number, expiresOn } = truth;
    expect(await read(sample(truth.file))).toMatchObject({
      type,
      number,
      expiresOn,
      sure: expiresOn !== null,
    });
  });

  it("preselects a medical's Class 2 and offers its other classes", async () => {
    const { choices, problems } = await read(sample('medical.jpg'));
    expect(choices).toMatchObject([
      { date: '2028-05-14', label: 'Class 2' },
      { date: '2029-05-14', label: 'LAPL' },
    ]);
    expect(problems).toEqual([]);
  });

  it('takes "no expiry" as a normal result', async () => {
    expect(await read(sample('licence-no-expiry.jpg'))).toMatchObject({
      noExpiry: true,
      choices: [],
      problems: [],
    });
  });

  const medical = () => sharp(sample('medical.jpg'));
  it.each([
    ['sideways', (x, y) => y === 0],
    ['at a slant', (x, y) => y === Math.round(x / 2)],
  ])('reads a photo that was shaken %s', async (_, isOnStreak) => {
    const places = [-3, -2, -1, 0, 1, 2, 3];
    const kernel = places.flatMap((y) => places.map((x) => Number(isOnStreak(x, y))));
    const shaken = await medical().convolve({ width: 7, height: 7, kernel }).toBuffer();
    expect(await read(shaken)).toMatchObject({ expiresOn: '2028-05-14', sure: true });
  });

  it.each([
    ['blurry', async () => sample('blurry.jpg')],
    ['glare', async () => sample('licence-glare.jpg')],
    ['dark', () => medical().linear(0.04, 0).blur(3).toBuffer()],
    ['cutOff', () => medical().extract({ left: 0, top: 0, width: 620, height: 1280 }).toBuffer()],
    [
      'notADocument',
      () => medical().extract({ left: 0, top: 900, width: 960, height: 380 }).toBuffer(),
    ],
  ])('names the problem and gives no date: %s', async (problem, photo) => {
    const reading = await read(await photo());
    expect(reading.problems[0]).toBe(problem);
    expect(reading).toMatchObject({ expiresOn: null, noExpiry: false, choices: [] });
  });

  it('finds the way up, and the same place for the date, however the photo is turned', async () => {
    const upright = await read(sample('licence.jpg'));
    for (const turn of [90, 180, 270]) {
      const turned = await read(await sharp(sample('licence.jpg')).rotate(turn).toBuffer());
      expect(turned).toMatchObject({
        rotation: 360 - turn,
        size: upright.size,
        expiresOn: '2031-03-31',
      });
      expect(turned.choices[0].box.x).toBeCloseTo(upright.choices[0].box.x, 1);
      expect(turned.choices[0].box.y).toBeCloseTo(upright.choices[0].box.y, 1);
    }
  });

  it('reads a 48-megapixel photo that only its EXIF data turns upright', async () => {
    const photo = await sharp(sample('licence.jpg'))
      .resize(8000)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect(await read(photo)).toMatchObject({
      rotation: 0,
      size: { width: 2400, height: 1800 },
      expiresOn: '2031-03-31',
    });
  });

  it.each([
    [1, 1],
    [3000, 2],
    [2, 3000],
  ])('finds no document in a %i × %i picture', async (width, height) => {
    const create = { width, height, channels: 4, background: '#0000' };
    expect(await read(await sharp({ create }).png().toBuffer())).toMatchObject({
      type: null,
      corners: null,
    });
  });

  it('reads a picture in shades of grey', async () => {
    const grey = await sharp(sample('licence.jpg')).toColourspace('b-w').png().toBuffer();
    expect(await read(grey)).toMatchObject({ expiresOn: '2031-03-31' });
  });

  it('reads dark print on a transparent ground as on white', async () => {
    const ink = await sharp(sample('first-aid.jpg'))
      .threshold(110)
      .negate()
      .extractChannel(0)
      .toBuffer();
    const create = { width: 1280, height: 960, channels: 3, background: 'black' };
    const png = await sharp({ create }).joinChannel(ink).png().toBuffer();
    expect(await read(png)).toMatchObject({
      title: 'First aid certificate',
      expiresOn: '2029-09-30',
      problems: [],
    });
  });

  it('reads a JPEG with stray bytes between its parts, as some phones write', async () => {
    const photo = sample('licence.jpg');
    const at = photo.indexOf('ffda', 0, 'hex');
    const padded = Buffer.concat([photo.subarray(0, at), Buffer.alloc(4), photo.subarray(at)]);
    expect(await read(padded)).toMatchObject({ expiresOn: '2031-03-31' });
  });

  it('refuses what is no whole photo, and reads the next one', async () => {
    const whole = sample('licence.jpg');
    for (const image of [Buffer.alloc(0), Buffer.from('a letter'), whole.subarray(0, 20_000)]) {
      await expect(read(image)).rejects.toMatchObject({ code: 'notAnImage' });
    }
    expect(await read(whole)).toMatchObject({ sure: true });
  });

  it('is only for those who are signed in', async () => {
    const reading = connect(server.url).call(readingApi.read, { image: sample('licence.jpg') });
    await expect(reading).rejects.toMatchObject({ code: 'signedOut' });
  });
});

describe('a PDF', () => {
  const policy = (end) => `Certificate of Insurance
Policy number  TP-7730415
Insured pilot  Nika Vzorcnik
Valid until  ${end}`;
  const terms = {
    text: 'Pilot licence\nLicence number  JP-1\nThe licence must be carried on every flight.',
  };

  it.each([
    ['after a page of terms', [terms, { text: policy('31.01.2028') }], 2],
    ['on a page that is stored on its side', [{ text: policy('31.01.2028'), turned: true }], 1],
    ['in a form field', [{ text: policy(''), filledIn: '31.01.2028' }], 1],
  ])('gives the date %s', async (_, pages, page) => {
    const reading = await read(writePdf(pages));
    expect(reading).toMatchObject({
      type: 'insurance',
      number: 'TP-7730415',
      expiresOn: '2028-01-31',
      sure: true,
      page,
      pages: pages.length,
    });
    expect(reading.choices[0].box.x).toBeCloseTo(0.41, 1);
    expect(reading.choices[0].box.y).toBeCloseTo(0.16, 1);
  });

  it('is not sure when its pages give different dates', async () => {
    const pages = ['31.01.2027', '31.01.2028'].map((end) => ({ text: policy(end) }));
    expect(await read(writePdf(pages))).toMatchObject({ sure: false });
  });

  it("is read from a scan's picture, and not from the scanner's hidden text", async () => {
    const photo = { jpeg: sample('licence.jpg'), width: 1280, height: 960 };
    const scan = writePdf([{ photo, text: policy('31.01.2028'), hidden: true }]);
    expect(await read(scan)).toMatchObject({
      type: 'licence',
      expiresOn: '2031-03-31',
      corners: null,
    });
  });

  it.each([
    ['pdfLocked', sample('locked.pdf')],
    ['pdfTooLong', writePdf(Array(11).fill(terms))],
    ['notAnImage', sample('insurance.pdf').subarray(0, 40)],
  ])('is refused with %s, and the next one is read', async (code, pdf) => {
    await expect(read(pdf)).rejects.toMatchObject({ code });
    expect(await read(writePdf(Array(10).fill(terms)))).toMatchObject({ pages: 10 });
  });

  it('has each of its pages drawn on white', async () => {
    const draw = (page) =>
      pilot.call(readingApi.pdfPage, { image: sample('insurance.pdf'), query: { page } });
    const page = sharp(await draw(2));
    expect(await page.metadata()).toMatchObject({ format: 'jpeg', width: 1414, height: 2000 });
    const [red] = (await page.stats()).channels;
    expect(red.mean).toBeGreaterThan(245);
    expect(red.min).toBeLessThan(50);
    await expect(draw(3)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('straightening a photo', () => {
  it('gives an upright page that still reads the same', async () => {
    const image = sample('licence-sideways.jpg');
    const { rotation, corners } = await read(image);
    const query = { rotation, corners: cornersParameter(corners) };
    const page = await pilot.call(readingApi.straighten, { image, query });

    const { width, height } = await sharp(page).metadata();
    expect(width / height).toBeCloseTo(1400 / 880, 1);
    expect(await read(page)).toMatchObject({
      rotation: 0,
      number: 'SI-JP-2741',
      expiresOn: '2031-03-31',
    });
  });

  it('keeps the whole photo without corners, and drops its location', async () => {
    const image = await sharp(sample('licence.jpg'))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 11/1 0/1' } })
      .toBuffer();
    const page = await pilot.call(readingApi.straighten, { image, query: { rotation: 90 } });

    const metadata = await sharp(page).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
    expect(metadata.exif).toBeUndefined();
  });

  it.each([
    { rotation: 45 },
    { corners: '0,0,1,0,1,1' },
    { corners: '0,0,1,1,1,0,0,1' },
    { corners: '0,0,2,0,1,1,0,1' },
    { corners: '0,0,0,0,0,0,0,0' },
  ])('refuses %o', async (query) => {
    const page = pilot.call(readingApi.straighten, { image: sample('licence.jpg'), query });
    await expect(page).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
