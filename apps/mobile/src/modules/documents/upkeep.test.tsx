import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@tandem/core/api/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { sendRequest } from '@/adapters/network/http';
import { photoStore } from '@/adapters/storage/photo-store';
import { useAccount } from '@/data/account';
import { queryClient } from '@/data/cache';
import { endSignIn } from '@/data/ending';
import { json, sampleProfile, tokenFor } from '@/testing/account';
import { allDrafts, keepDraft, newDraft, useDrafts } from './drafts';
import { useScan } from './saved-scans';
import { saveDraft, sendPendingDrafts } from './saving';
import { useDocumentUpkeep } from './upkeep';

jest.mock('@/adapters/network/http', () => ({ sendRequest: jest.fn() }));
jest.mock('@/adapters/storage/token', () =>
  jest.requireActual('@/testing/account').keychainInMemory(),
);

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const fields = { type: 'licence', title: '', number: 'SI-JP-2741', expiresOn: '2031-03-31' };
const licence = {
  ...fields,
  id: 'l',
  seriesId: 'l',
  imageRef: 'ref',
  backImageRef: null,
  createdAt: '',
};

const saved = photoStore('ana', 'saved');
const waiting = photoStore('ana', 'waiting');
const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const writes = () =>
  sendRequest.mock.calls.map(([one]) => one).filter((one) => one.method !== 'GET');

function goOnline(items = [licence]) {
  sendRequest.mockClear().mockImplementation(async ({ method, download }) => {
    if (download) return { status: 200, contentType: 'image/jpeg', data: JPEG };
    return json(200, method === 'GET' ? { items, nextCursor: null } : licence);
  });
}
const goOffline = () => sendRequest.mockRejectedValue(new ApiError('offline'));

/** Starts the app with nothing in memory, as after it was ended. */
async function startApp() {
  queryClient.clear();
  useDrafts.setState({ drafts: null });
  useAccount.setState({ token: tokenFor('ana'), profile: sampleProfile() });
  const app = renderHook(useDocumentUpkeep, { wrapper });
  await waitFor(() => expect(useDrafts.getState().drafts).not.toBeNull());
  return app;
}

async function saveWithNoSignal() {
  goOffline();
  const app = await startApp();
  await waiting.put('photo', JPEG);
  const draft = { ...newDraft(), photos: { front: { name: 'photo' } } };
  await keepDraft(draft);
  expect(await saveDraft(draft.id, fields)).toBe('pending');
  app.unmount();
  return allDrafts()[0];
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await Promise.all([saved, waiting].map((store) => store.removeWhere(() => true)));
});
afterAll(() => queryClient.clear());

test('a scan that was never opened shows with no signal, and goes with its document', async () => {
  goOnline();
  const app = await startApp();
  await waitFor(async () => expect(await saved.find('ref')).toBeDefined());
  app.unmount();

  goOffline();
  queryClient.clear();
  const scan = renderHook(() => useScan(licence, 'front'), { wrapper });
  await waitFor(() => expect(scan.result.current.data).toBeDefined());
  expect([...(await new File(scan.result.current.data.uri).bytes())]).toEqual([...JPEG]);
  scan.unmount();

  goOnline([]);
  await startApp();
  await waitFor(async () => expect(await saved.find('ref')).toBeUndefined());
});

test('a pending document is sent after a restart, as of when it was saved', async () => {
  const { id, pending } = await saveWithNoSignal();
  const image = await waiting.find('photo');

  goOnline();
  await startApp();
  await waitFor(async () => expect(await waiting.find('photo')).toBeUndefined());

  const headers = { 'queued-at': pending.queuedAt };
  expect(writes()).toMatchObject([
    { url: '/api/documents', body: { ...fields, id }, headers },
    { url: `/api/documents/${id}/image?side=front`, image, headers },
  ]);
  expect(allDrafts()).toEqual([]);
});

test('a change made while a pending document is being sent is not lost', async () => {
  const draft = await saveWithNoSignal();
  const changed = { ...draft, values: { ...draft.values, title: 'Tandem' }, pending: null };
  sendRequest.mockImplementation(async ({ image }) => {
    if (image) await keepDraft(changed);
    return json(200, licence);
  });

  await sendPendingDrafts();

  expect(allDrafts()).toEqual([changed]);
  expect(await waiting.find('photo')).toBeDefined();
});

test('a fault leaves it pending, and a refusal keeps it with the reason', async () => {
  await saveWithNoSignal();

  sendRequest.mockResolvedValue(json(500, { code: 'serverFault', message: 'Fault' }));
  await sendPendingDrafts();
  expect(allDrafts()).toMatchObject([{ pending: { fields }, refusal: null }]);

  sendRequest.mockResolvedValue(json(402, { code: 'planRequired', message: 'Read-only' }));
  await sendPendingDrafts();
  expect(allDrafts()).toMatchObject([{ pending: null, refusal: 'Read-only' }]);
  expect(await waiting.find('photo')).toBeDefined();
});

test.each([
  ['signedOut', 0],
  ['expired', 1],
])('when the sign-in ends as %s, scans leave and %i drafts stay', async (ending, left) => {
  await saveWithNoSignal();
  await saved.put('ref', JPEG);

  await act(() => endSignIn(ending));
  await startApp();

  expect(await saved.find('ref')).toBeUndefined();
  expect(allDrafts()).toHaveLength(left);
  expect((await waiting.find('photo')) !== undefined).toBe(left > 0);
});
