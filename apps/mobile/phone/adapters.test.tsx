import { documentsApi } from '@tandem/core/api/documents';
import { profileApi } from '@tandem/core/api/profile';
import { readingApi } from '@tandem/core/api/reading';
import { AppState, Platform } from 'react-native';
import {
  currentPath,
  eventually,
  fill,
  fromServer,
  goBack,
  goTo,
  hostsOf,
  leaveAndReturn,
  openApp,
  openSignedIn,
  pass,
  phone,
  sample,
  see,
  server,
  tap,
} from './testing';

const android = Platform.OS === 'android';

/** An adapter, as the running app has it. */
const adapter = (name) => jest.requireActual(`@/adapters/${name}`);

describe('a call', () => {
  /** Starts one, and gives a look at how it stands. */
  function start(request) {
    let outcome = 'waiting';
    adapter('network/http')
      .sendRequest({ method: 'GET', url: '/api/profile', headers: {}, ...request })
      .then(
        ({ status }) => status,
        ({ code }) => code,
      )
      .then((result) => (outcome = result));
    return () => outcome;
  }

  function photoOf(kilobytes) {
    const uri = phone.files.write('file:///mock/cache/photo.jpg', Buffer.alloc(kilobytes * 1000));
    return {
      method: 'POST',
      url: `/api${readingApi.read.path}`,
      upload: { field: 'image', file: { uri } },
    };
  }

  test('gives up after 15 seconds with no answer, and at once with no signal', async () => {
    phone.network.holdNext(profileApi.get);
    const held = start();
    await pass(14_900);
    expect(held()).toBe('waiting');
    await pass(200);
    expect(held()).toBe('timeout');

    phone.network.online = false;
    const unsent = start();
    await pass(0);
    expect(unsent()).toBe('offline');
  });

  test.each([300, 2000])('goes on while a photo of %d kB takes a minute to leave', async (size) => {
    const onProgress = jest.fn();
    phone.network.uploadSeconds = 60;
    const outcome = start({ ...photoOf(size), onProgress });
    await pass(62_000);
    expect(outcome()).toBe(401);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('gives up on a photo that even a poor signal would have carried by now', async () => {
    phone.network.holdNext(readingApi.read, 'request');
    const outcome = start(photoOf(100));
    await pass(36_000);
    expect(outcome()).toBe('timeout');
  });

  test('reads a refused download as JSON', async () => {
    const url = `/api${documentsApi.list.path}`;
    const reply = await adapter('network/http').sendRequest({ method: 'GET', url, download: true });
    expect(reply).toMatchObject({ status: 401, data: { code: 'signedOut' } });
  });
});

describe('the camera', () => {
  const preview = () => hostsOf('CameraPreview')[0].props;

  test('is held back from the card, lights it, rests in the background and takes a JPEG', async () => {
    phone.camera.sees = sample('licence.jpg');
    await openSignedIn('/documents/scan');
    await tap('Turn the torch on');
    expect(preview()).toMatchObject({
      zoom: 2,
      torchMode: 'on',
      enableNativeTapToFocusGesture: true,
    });

    const whileAway = [];
    AppState.addEventListener('change', () => whileAway.push(phone.camera.running));
    await leaveAndReturn(1000);
    expect([...whileAway, phone.camera.running]).toEqual([true, false, true]);

    await tap('Take the photo');
    expect(phone.camera).toMatchObject({ format: 'jpeg', flashed: false, running: false });
  });

  test('offers the library when it is refused, and when there is none', async () => {
    phone.camera.permission.answer = 'denied';
    await openSignedIn('/documents/scan');
    await see('The camera is not allowed', 'Choose a photo');

    Object.assign(phone.camera, { permission: { status: 'granted' }, device: undefined });
    await openApp('/documents/scan');
    await see('Fit the whole page inside the frame');
    await see('No camera is available', 'Choose a photo');
  });
});

test('the PDF preview shows the page with its typeface, and is left safely while it draws', async () => {
  const { addInvoice, VAT_PAYER } = await fromServer('testing/invoices');
  const pilot = await server.signIn(VAT_PAYER);
  const { id } = await addInvoice(pilot);
  await openSignedIn('/', pilot);
  await goTo(`/invoices/${id}/pdf`);
  const { props } = await eventually(() => hostsOf('Pdf')[0], 'PDF');
  expect(props.trustAllCerts).toBe(false);
  expect(phone.files.read(props.source.uri).toString()).toContain(btoa('a bundled file'));

  await goBack();
  await pass(1500);
  expect(currentPath()).toBe('/');
});

test('a shared file replaces an earlier one of its name, stays in its folder, and can be forgotten', async () => {
  const { forgetSharedFiles, shareFile } = adapter('files/files');
  for (const content of ['an earlier, longer export', 'Kobala']) {
    await shareFile({ name: '../a/b c.csv', mediaType: 'text/csv', content });
  }
  expect(phone.sharing.shared[1]).toMatchObject({
    name: 'a-b-c.csv',
    mimeType: 'text/csv',
    text: 'Kobala',
  });
  forgetSharedFiles();
  expect(phone.files.list()).toEqual([]);
});

test('a site has a still map, which Android mounts only with a key', async () => {
  async function mapsOfNewSite() {
    await tap('Add a site');
    await fill('Coordinates', '46.18, 13.78');
    return hostsOf('MapView').map(({ props }) => props);
  }
  const still = { region: { latitude: 46.18, longitude: 13.78 }, scrollEnabled: false };
  await openSignedIn('/log-flight');
  expect(await mapsOfNewSite()).toMatchObject(android ? [] : [still]);

  phone.system.hasMapKey = true;
  await openApp('/log-flight');
  expect(await mapsOfNewSite()).toMatchObject([still]);
});

describe('notifications', () => {
  const planned = (id, firesAt = '2099-03-11T08:00:00.000Z') => ({
    id,
    firesAt,
    title: id,
    body: '',
    path: '/',
  });

  test('a new schedule drops what it lacks, and skips what has passed', async () => {
    const { notifier } = adapter('notifications/notifications');
    expect([await notifier.permission(), await notifier.askPermission()]).toEqual([
      'askable',
      'granted',
    ]);
    await notifier.schedule([planned('kept'), planned('dropped')]);
    await notifier.schedule([planned('past', '2001-01-01T08:00:00.000Z'), planned('kept')]);
    expect(phone.notifications.scheduled).toMatchObject([{ id: 'kept' }]);
  });

  test('the tap that started the app is followed once', async () => {
    phone.notifications.tap({ id: 'reminder', data: { path: '/reviews' } });
    await openSignedIn();
    expect(currentPath()).toBe('/reviews');
    await openApp();
    expect(currentPath()).toBe('/');
  });
});

test('a text counts as sent unless iOS says that it was cancelled, or the device cannot text', async () => {
  const send = () => adapter('system/sms').composeText('+38641123456', 'Hvala!');
  expect(await send()).toBe(true);
  phone.system.cancelsTexts = true;
  expect(await send()).toBe(android);
  phone.system.canText = false;
  await expect(send()).rejects.toThrow('cannot send text');
  expect(phone.system.texts).toEqual(Array(2).fill({ number: '+38641123456', message: 'Hvala!' }));
});
