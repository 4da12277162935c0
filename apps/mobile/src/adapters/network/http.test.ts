import { sendRequest } from './http';

const mockWire = jest.fn();

jest.useFakeTimers();
jest.mock('../system/app-settings', () => ({ serverUrl: 'https://logbook.example' }));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  return {
    ...axios,
    create: (config) => axios.create({ ...config, adapter: (sent) => mockWire(sent) }),
  };
});

const { AxiosError, CanceledError } = jest.requireActual('axios');
const request = { method: 'POST', url: '/api/x', headers: {}, download: false };

function answer(status, contentType, data) {
  mockWire.mockResolvedValue({ status, headers: { 'content-type': contentType }, data });
}

test('JSON goes to the configured server', async () => {
  answer(409, 'application/json', '{"code":"shiftFull"}');
  const reply = await sendRequest({ ...request, body: { id: 1 } });

  expect(reply).toEqual({
    status: 409,
    contentType: 'application/json',
    data: { code: 'shiftFull' },
  });
  expect(mockWire.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://logbook.example',
    data: '{"id":1}',
  });
});

test('a call with no body names no content type', async () => {
  answer(204, undefined, '');
  await sendRequest(request);
  expect(mockWire.mock.lastCall[0].headers.toJSON()).not.toHaveProperty('Content-Type');
});

test('an image goes as a file part that React Native streams', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  answer(204, undefined, '');
  await sendRequest({ ...request, image: { uri: 'file:///scan.jpg' } });

  expect(append).toHaveBeenCalledWith('image', {
    uri: 'file:///scan.jpg',
    name: 'scan.jpg',
    type: 'image/jpeg',
  });
  expect(mockWire.mock.lastCall[0].data).toBeInstanceOf(FormData);
  expect(mockWire.mock.lastCall[0].headers.get('Content-Type')).toBe('multipart/form-data');
});

test('a download arrives as bytes, and its refusal as JSON', async () => {
  const bufferOf = (text) => Uint8Array.from(Buffer.from(text)).buffer;
  answer(200, 'text/csv', bufferOf('ab'));
  expect((await sendRequest({ ...request, download: true })).data).toEqual(Uint8Array.of(97, 98));
  answer(404, 'application/json; charset=utf-8', bufferOf('{"code":"notFound"}'));
  expect((await sendRequest({ ...request, download: true })).data).toEqual({ code: 'notFound' });
});

test('a network error is reported as offline', async () => {
  mockWire.mockRejectedValue(new AxiosError('', 'ERR_NETWORK'));
  await expect(sendRequest(request)).rejects.toMatchObject({ code: 'offline' });
});

describe('a call that gets no answer', () => {
  async function start(fields) {
    mockWire.mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new CanceledError())),
        ),
    );
    const failed = jest.fn();
    sendRequest({ ...request, ...fields }).catch(failed);
    await jest.advanceTimersByTimeAsync(0);
    return { failed, sent: mockWire.mock.lastCall[0] };
  }

  test('times out after 15 seconds', async () => {
    const { failed } = await start({});
    await jest.advanceTimersByTimeAsync(14_999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  test.each([
    ['onUploadProgress', { image: { uri: 'file:///scan.jpg' } }],
    ['onDownloadProgress', { download: true }],
  ])('goes on while %s reports bytes, and for 15 seconds more', async (report, fields) => {
    const { failed, sent } = await start(fields);
    for (let second = 0; second < 60; second += 10) {
      await jest.advanceTimersByTimeAsync(10_000);
      sent[report]();
    }
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});
