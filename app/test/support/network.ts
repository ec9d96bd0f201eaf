import { DeviceEventEmitter, Platform } from 'react-native';

let connected = true;
const netInfoState = () => ({ type: connected ? 'wifi' : 'none', isConnected: connected });

/** The native half of NetInfo. Its JavaScript, which would probe Google, is the real one. */
export const nativeNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => netInfoState(),
};

export const noConnection = () => new TypeError('Network request failed');

const passThrough = (_request, send) => send();

/** On Android, Expo's fetch hands over what it got of a body that broke off, without an error. */
function hidingCuts(response) {
  async function received() {
    const chunks = [];
    const collect = async () => {
      for await (const chunk of response.body) chunks.push(chunk);
    };
    await Promise.allSettled([collect()]);
    return Buffer.concat(chunks);
  }
  return Object.assign(response, {
    text: async () => String(await received()),
    arrayBuffer: async () => new Uint8Array(await received()).buffer,
  });
}

async function expoFetch(url, options) {
  const response = await globalThis.nodeGlobals.fetch(url, options);
  return Platform.OS === 'android' ? hidingCuts(response) : response;
}

/** The phone's connection to the real server. */
export const network = {
  delay: 0,
  /** Sees each `{url, method, body}`, and decides whether and when to `send` it. */
  intercept: passThrough,
  /** Addresses other than the server's that the app tried. They are never contacted. */
  thirdParties: [],
  setConnected(value) {
    connected = value;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', netInfoState());
  },
  reset() {
    Object.assign(network, { delay: 0, intercept: passThrough });
    network.setConnected(true);
  },
  async fetch(url, options) {
    const isThirdParty = new URL(url).hostname !== '127.0.0.1';
    if (isThirdParty) network.thirdParties.push(url);
    await new Promise((resolve) => setTimeout(resolve, network.delay));
    if (isThirdParty || !connected) throw noConnection();
    return network.intercept({ url, ...options }, () => expoFetch(url, options));
  },
};
