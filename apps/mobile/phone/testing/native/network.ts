import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, Platform } from 'react-native';
import { server } from '../outside';
import { files } from './files';
import { phoneState } from './state';
import { realWork } from './work';

const android = Platform.OS === 'android';
/** Progress counts the bytes that the system has taken, which runs ahead of those that have left. */
const SOCKET_BUFFER_BYTES = 512 * 1024;
const open = new Set();
let lastId = 0;

/** `calls` lists what left the phone, as `POST /api/flights`. */
export const network = phoneState(() => ({
  online: true,
  calls: [],
  /** The same, as `{ call, body }` with the JSON that went along. */
  sent: [],
  /** `(call, json) => json`, to play a newer server. */
  rewriteReply: null,
  /** How long a file takes to go up. */
  uploadSeconds: 0,
  holds: [],

  /**
   * Keeps back the endpoint's next `'reply'`, which the server has then acted on, or its
   * `'request'`, until the returned function is called. Never calling it makes a timeout.
   */
  holdNext({ method, path }, part = 'reply') {
    const route = new RegExp(`^${method} /api${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
    let release;
    this.holds.push({ route, part, released: new Promise((resolve) => (release = resolve)) });
    return release;
  },
}));

export const ExpoNetwork = Object.assign(new globalThis.expo.NativeModule(), {
  getNetworkStateAsync: async () => ({ isConnected: network.online }),
});

export function setOnline(online) {
  network.online = online;
  ExpoNetwork.emit('onNetworkStateChanged', { isConnected: online });
}

/** The app has ended, and hears no more of what it asked for. */
export function dropConnections() {
  open.clear();
  ExpoNetwork.removeAllListeners('onNetworkStateChanged');
}

const headersOf = (headers) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);

function multipart(parts, type = 'multipart/form-data') {
  if (android && !type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  const boundary = randomUUID();
  const chunks = parts.flatMap(({ string, uri, ...part }) => {
    const headers = headersOf(part.headers);
    if (android && uri && !headers['content-type']) {
      throw new Error('Binary FormData part needs a content-type header.');
    }
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${boundary}\r\n${head.join('')}\r\n`, uri ? files.read(uri) : string, '\r\n'];
  });
  const body = Buffer.concat([...chunks, `--${boundary}--\r\n`].map((one) => Buffer.from(one)));
  return { body, headers: { 'content-type': `multipart/form-data; boundary=${boundary}` } };
}

function contentOf({ string, formData }, type) {
  if (formData) return multipart(formData, type);
  if (android && string !== undefined && !type) {
    throw new Error('Payload is set but no content-type header specified');
  }
  return { body: Buffer.from(string ?? '') };
}

function exchange(url, options, body) {
  return new Promise((resolve, reject) => {
    const read = (reply) => buffer(reply).then((bytes) => resolve({ reply, bytes }), reject);
    request(url, { ...options, agent: false }, read)
      .on('error', reject)
      .end(body);
  });
}

function rewritten(call, { headers }, bytes) {
  if (!network.rewriteReply || !headers['content-type']?.includes('json')) return bytes;
  return Buffer.from(JSON.stringify(network.rewriteReply(call, JSON.parse(bytes))));
}

async function carry(id, { method, url, headers, data, responseType }) {
  const emit = (event, ...values) =>
    open.has(id) && DeviceEventEmitter.emit(event, [id, ...values]);
  const requireSignal = () => {
    if (!network.online || !open.has(id)) throw new Error('The network is unreachable');
  };
  open.add(id);
  await undefined;
  try {
    if (!url.startsWith(`${server.url}/`)) throw new Error(`${url} is not our server`);
    requireSignal();
    const call = `${method} ${url.slice(server.url.length)}`;
    network.calls.push(call);
    const json = data.string ?? data.formData?.find((part) => part.fieldName === 'body')?.string;
    network.sent.push({ call, body: json && JSON.parse(json) });
    const hold = network.holds.find(({ route }) => route.test(call));
    network.holds = network.holds.filter((one) => one !== hold);
    const content = contentOf(data, headers['content-type']);
    const size = content.body.length;

    const seconds = data.formData ? network.uploadSeconds : 0;
    const startedAt = Date.now();
    let reported = 0;
    for (let second = 0; second < seconds; second++) {
      const handedOver = Math.floor((size * second) / seconds) + SOCKET_BUFFER_BYTES;
      if (reported < size)
        emit('didSendNetworkData', (reported = Math.min(handedOver, size)), size);
      await new Promise((resolve) =>
        setTimeout(resolve, startedAt + (second + 1) * 1000 - Date.now()),
      );
      requireSignal();
    }
    if (reported < size) emit('didSendNetworkData', size, size);

    if (hold?.part === 'request') await hold.released;
    const options = { method, headers: { ...headers, ...content.headers, 'content-length': size } };
    const { reply, bytes } = await realWork(exchange(url, options, content.body));
    if (hold?.part === 'reply') await hold.released;
    requireSignal();

    emit('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
    emit(
      'didReceiveNetworkData',
      rewritten(call, reply, bytes).toString(responseType === 'base64' ? 'base64' : 'utf8'),
    );
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  }
  open.delete(id);
}

/** What lies under React Native's XMLHttpRequest. */
export const Networking = {
  sendRequest: android
    ? (method, url, id, headers, data, responseType) =>
        void carry(id, { method, url, headers: headersOf(headers), data, responseType })
    : (query, onCreated) => {
        onCreated(++lastId);
        void carry(lastId, query);
      },
  abortRequest: (id) => void open.delete(id),
  addListener() {},
  removeListeners() {},
};
