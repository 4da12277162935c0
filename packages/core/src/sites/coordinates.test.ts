import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeCoordinates, formatCoordinates, readCoordinates } from './coordinates';

const near = (lat, lon, digits = 4) => ({
  lat: expect.closeTo(lat, digits),
  lon: expect.closeTo(lon, digits),
});

test.each([
  '46.1806, 13.7794',
  '46.1806,13.7794',
  ' (46.1806  13.7794) ',
  '46,1806 13,7794',
  '46,1806, 13,7794',
  '46,1806;13,7794',
  '46,1806,13,7794',
  '46.1806° N, 13.7794° E',
  'n46.1806 e13.7794',
  '13.7794E 46.1806N',
  `46°10'50.2"N 13°46'45.8"E`,
  '46° 10′ 50,2″ N, 13° 46′ 45,8″ E',
  '46°10’50.2’’N 13°46’45.8’’E',
  `N 46° 10.836' E 013° 46.764'`,
  '46 10 50.2 13 46 45.8',
  'https://www.google.com/maps/@46.1806,13.7794,15z',
  'https://www.google.com/maps/place/Kobala/@46.3,13.5,11z/data=!4m6!3m5!8m2!3d46.1806!4d13.7794',
  'https://www.google.com/maps/search/?api=1&query=46.1806%2C13.7794',
  'Kobala https://maps.apple.com/?q=Kobala&ll=46.1806,13.7794',
  'https://www.openstreetmap.org/#map=15/46.1806/13.7794',
  'https://www.openstreetmap.org/?mlat=46.1806&mlon=13.7794#map=9/46.5/13.1',
  'geo:46.1806,13.7794?z=12',
  'geo:0,0?q=46.1806,13.7794(Kobala)',
  '\u202d46.1806,\u00a013.7794\u202c',
])('reads %s', (pasted) => {
  expect(readCoordinates(pasted)).toEqual(near(46.1806, 13.7794));
});

test.each([
  '',
  'Tolmin',
  '46.1806',
  '46,18',
  '46,1806,13',
  '91, 13',
  '46, 181',
  `46°61'N 13°10'E`,
  '46.1N 13.7N',
  '-46.1N 13.7E',
  '1, 2, 3',
  'https://maps.app.goo.gl/AbC123',
  'geo:0,0?q=Kobala',
  'https://www.google.com/maps/dir/Tolmin/Kobala/@46.19,13.75,14z',
  'https://www.google.com/maps/search/paragliding/@46.19,13.75,11z',
  'https://www.openstreetmap.org/directions?from=Tolmin&to=Kobala#map=14/46.19/13.75',
])('refuses %j', (pasted) => {
  expect(readCoordinates(pasted)).toBeUndefined();
});

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const places = fc
  .record({ lat: degrees(90), lon: degrees(180) })
  .filter(({ lat, lon }) => lat || lon);
const holds = (property) => fc.assert(fc.property(places, property), { seed: 4, numRuns: 300 });

function sexagesimal(value, letters) {
  const hundredths = Math.round(Math.abs(value) * 360_000);
  const [whole, minutes] = [Math.floor(hundredths / 360_000), Math.floor(hundredths / 6000) % 60];
  return `${whole}°${minutes}'${(hundredths % 6000) / 100}"${letters[Number(value < 0)]}`;
}

test('what the app writes reads back unrounded', () => {
  holds((place) => void expect(readCoordinates(formatCoordinates(place))).toEqual(place));
});

test('every notation gives the same place, in every hemisphere', () => {
  holds(({ lat, lon }) => {
    const [latText, lonText] = [lat.toFixed(6), lon.toFixed(6)];
    for (const pasted of [
      `${latText} ${lonText}`.replaceAll('.', ',').replaceAll('-', '−'),
      `${sexagesimal(lat, 'NS')} ${sexagesimal(lon, 'EW')}`,
      describeCoordinates({ lat, lon }),
      `https://www.google.com/maps/@${latText},${lonText},14z`,
    ]) {
      expect(readCoordinates(pasted), pasted).toEqual(near(lat, lon));
    }
  });
});

test('any text gives a place on Earth or nothing', () => {
  const scraps = fc.string({ unit: fc.constantFrom(...`0123456789 .,;°'"-NSEW`) });
  fc.assert(
    fc.property(scraps, (pasted) => {
      const { lat, lon } = readCoordinates(pasted) ?? { lat: 0, lon: 0 };
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    }),
    { seed: 4, numRuns: 2000 },
  );
});
