import {
  currentPath,
  goTo,
  openApp,
  openSignedIn,
  phone,
  see,
  shownLines,
  tap,
  goOffline,
  sample,
} from './testing';

test('smoke', async () => {
  const t0 = jest.getRealSystemTime();
  const log = (m) =>
    process.stdout.write(
      `${jest.getRealSystemTime() - t0} ${m} ${currentPath()} ${shownLines().join(' | ')}\n`,
    );
  await openSignedIn();
  log('open');
  await tap('Log flight');
  log('tap');
  await goOffline();
  await openApp('/logbook');
  log('restart');
  await openApp('/documents');
  log('restart');
});
