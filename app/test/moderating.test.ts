import { injectedScripts } from '@expo/dom-webview';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tray } from 'expo-notifications';
import { Platform } from 'react-native';
import { samplePdf } from '../../dev/sample-pdf';
import { moderatingChecks } from '../../test/acceptance/moderating';
import {
  decide,
  moderatorOf,
  reportedReview,
  upload,
} from '../../test/acceptance/moderation-steps';
import { returnToApp } from './support/device';
import { phoneTest } from './support/phone';

// In development a web view's page comes from Metro.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8081/' }),
}));

const HIDDEN = 'A moderator has hidden your review for now.';
const REMOVED = 'A moderator removed your review.';

const shown = () => tray.shown.map(({ body }) => body);

afterEach(() => void tray.reset());

moderatingChecks(phoneTest, expect, (_user, text) =>
  waitFor(() => expect(shown()).toContain(text)),
);

phoneTest('each new item is announced once, and leads to its review', async ({ user, product }) => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const review = await reportedReview(product);
  const moderator = await moderatorOf(product);
  await decide(moderator, review, 'hide');
  await user.open('/', { as: review.author });
  await waitFor(() => expect(shown()).toEqual([HIDDEN]));

  await user.open('/profile');
  await user.sees(HIDDEN);
  await decide(moderator, review, 'uphold', 'spam');
  await returnToApp();
  await returnToApp();
  await waitFor(() => expect(shown()).toContain(REMOVED));

  await act(async () => tray.tap(tray.shown[1]));
  await user.sees('Where it stands now');
  await user.sees('Reason: Advertising or spam.');
  expect(shown()).toEqual([HIDDEN, REMOVED]);
  expect(requests).toHaveBeenCalledWith(
    expect.stringContaining('/me/push-token'),
    expect.objectContaining({ body: '{"pushToken":"device-token"}' }),
  );
  requests.mockRestore();

  await user.open('/profile');
  await user.tap('Sign out');
  await waitFor(() => expect(shown()).toEqual([]));
});

phoneTest('with notifications refused, news shows inside the app', async ({ user, product }) => {
  tray.permission.answer = 'denied';
  const review = await reportedReview(product);
  await decide(await moderatorOf(product), review, 'hide');
  await user.open('/', { as: review.author });
  await user.sees(HIDDEN);
  await user.tap('Profile');
  await user.tap('Notification settings');
  if (Platform.OS === 'android') await user.tap('Allow notifications');
  await user.sees('Open phone settings');
  expect(shown()).toEqual([]);
});

phoneTest('a proof is handed to the web view from memory', async ({ user, product }) => {
  const review = await reportedReview(product, {}, 0);
  const pdf = samplePdf(['Lease']);
  await upload(review, 'requestProofUpload', pdf);
  await user.open('/queue?tab=proofs', { as: await moderatorOf(product) });
  await user.tap('Open proof');

  const webView = await screen.findByTestId('web-view');
  function callFromWebView(actionId, ...args) {
    const data = JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } });
    fireEvent(webView, 'message', { nativeEvent: { data } });
  }
  callFromWebView('readBase64');
  await waitFor(() => expect(injectedScripts.join()).toContain(pdf.toString('base64')));
  callFromWebView('onDrawn', 3);
  await user.sees('Page 1 of 3');
});
