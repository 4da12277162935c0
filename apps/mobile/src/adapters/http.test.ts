import { sendRequest } from './http';

const mockWire = jest.fn();

jest.mock('./app-settings', () => ({ serverUrl: 'https://logbook.example' }));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  return {
    ...axios,
    create: (config) => axios.create({ ...config, adapter: (sent) => mockWire(sent) }),
  };
});

const { AxiosError } = jest.requireActual('axios');
const request = { method: 'POST', url: '/api/x', headers: {}, download: false };

function answer(status, contentType, data) {
  mockWire.mockResolvedValue({ status, headers: { 'content-type': contentType }, data });
}

test('JSON goes to the configured server, with 15 seconds to answer', async () => {
  answer(409, 'application/json', '{"code":"shiftFull"}');
  const reply = await sendRequest({ ...request, body: { id: 1 } });

  expect(reply).toEqual({
    status: 409,
    contentType: 'application/json',
    data: { code: 'shiftFull' },
  });
  expect(mockWire.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://logbook.example',
    timeout: 15_000,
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

test.each([
  ['ECONNABORTED', 'timeout'],
  ['ERR_NETWORK', 'offline'],
])('%s is reported as %s', async (axiosCode, code) => {
  mockWire.mockRejectedValue(new AxiosError('', axiosCode));
  await expect(sendRequest(request)).rejects.toMatchObject({ code });
});
