import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { runInAction } from 'mobx';
import { Linking } from 'react-native';
import { markerOf } from 'react-native-maps';
import { startProduct } from '../../../test/support/product';
import { startServerHost } from '../../../test/support/server-host';
import '../../src/platform/start-up';
import { App } from '../../src/app';
import '../../src/i18n/every-language';
import { backendPorts } from '../../src/data/backend-ports';
import { filters, NO_FILTERS } from '../../src/data/filters';
import { queryClient } from '../../src/data/query-client';
import { session } from '../../src/data/session';
import { store } from '../../src/platform/store';
import { draftsInMemory } from '../../src/data/drafts/drafts';
import { beingSent } from '../../src/data/drafts/send-draft';
import { transfers } from '../../src/data/drafts/send-files';
import { network } from './network';
import { picker } from './picker';
import { keychain } from 'expo-secure-store';

configure({ asyncUtilTimeout: 20_000 });

const last = (elements) => elements[elements.length - 1];
const control = (name, state = { disabled: false }) =>
  screen.findAllByRole(/^(button|link|radio|checkbox|switch|tab)$/, { name, ...state }).then(last);
const labelled = (label, options) => screen.findAllByLabelText(label, options).then(last);
const count = (find) => waitFor(() => expect(find().length).toBe(0));

/** Strings outside a `Text`, which a browser shows but a phone takes for an error. */
const looseStrings = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : node.children.flatMap(looseStrings);

/** Ends the app, which forgets all that it holds only in memory. */
async function quit() {
  await cleanupAsync();
  queryClient.clear();
  runInAction(() => [draftsInMemory, beingSent, transfers].forEach((held) => held.clear()));
}

/** What a person can do and see. The browser tests have a twin with the same verbs. */
const user = {
  /** Starts the app at a link, signed in `as` a member if one is given. Storage outlasts a restart. */
  async open(path, { as, ports } = {}) {
    await quit();
    filters.set(NO_FILTERS);
    session.closePrompt();
    if (as) keychain.set('session', JSON.stringify(as));
    session.reload();
    Linking.getInitialURL.mockResolvedValue(`rental-reviews:/${path}`);
    render(<App ports={{ ...backendPorts, ...ports }} />);
    await act(async () => {});
  },
  async tap(name) {
    const target = await control(name);
    await act(async () => void fireEvent.press(target));
  },
  async doubleTap(name) {
    const target = await control(name);
    await act(async () => {
      fireEvent.press(target);
      fireEvent.press(target);
    });
  },
  async type(name, value) {
    const field = await labelled(name);
    await act(async () => fireEvent.changeText(field, value));
  },
  async rate(name, stars) {
    const star = await labelled(`${name} ${stars}`, { includeHiddenElements: true });
    await act(async () => fireEvent.press(star));
  },
  async dragPin() {
    const pin = await labelled('The pin');
    const { latitude, longitude } = markerOf(pin).coordinate;
    expect(markerOf(pin).draggable).toBe(true);
    fireEvent(pin, 'dragEnd', {
      nativeEvent: { coordinate: { latitude: latitude - 0.002, longitude } },
    });
  },
  /** Taps a button that opens a picker, and chooses these files in it. */
  async pick(name, files) {
    picker.next = [...files];
    await user.tap(name);
  },
  /** Gives a function that lists the bytes of each upload from now on. */
  async watchUploads() {
    const uploads = [];
    network.intercept = ({ method, body }, send) => {
      if (method === 'PUT') uploads.push(body);
      return send();
    };
    return async () => uploads;
  },
  goOffline: () => act(async () => network.setConnected(false)),
  goOnline: () => act(async () => network.setConnected(true)),
  slowNetwork: async (delay) => void (network.delay = delay),

  async sees(text) {
    const found = await screen.findAllByText(text);
    expect(looseStrings(screen.UNSAFE_root)).toEqual([]);
    return found;
  },
  seesNo: (text) => count(() => screen.queryAllByText(text)),
  seesLabel: labelled,
  seesNoLabel: (label) => count(() => screen.queryAllByLabelText(label)),
  findsEnabled: (name) => control(name),
  findsDisabled: (name) => control(name, { disabled: true }),
  findsValue: (name, value) =>
    waitFor(() => expect(last(screen.getAllByLabelText(name))).toHaveDisplayValue(value)),
};

/** A test of the whole phone app, freshly installed, against a real server of its own. */
export function phoneTest(name, steps) {
  test(name, async () => {
    const product = await startProduct({}, (globalThis.keptByWorker.host ??= startServerHost()));
    process.env.EXPO_PUBLIC_API_URL = product.url;
    try {
      await steps({ user, product });
      expect(network.thirdParties).toEqual([]);
    } finally {
      await quit();
      for (const folder of [Paths.document, Paths.cache]) if (folder.exists) folder.delete();
      network.reset();
      keychain.clear();
      await store.remove('');
      await product.stop();
    }
  });
}
