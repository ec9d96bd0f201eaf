import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startProduct } from '../support/product';
import { rendererStarted } from '../support/renderer';
import { startServerHost } from '../support/server-host';

const PRESSABLE = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];

/** What a person can do and see. The phone app's tests have a twin with the same verbs. */
export function browserUser(page, product) {
  const shown = (locator) => locator.filter({ visible: true }).last();
  const control = (name) =>
    shown(
      PRESSABLE.map((role) => page.getByRole(role, { name, exact: true })).reduce((a, b) =>
        a.or(b),
      ),
    );
  const field = (name) => shown(page.getByRole('textbox', { name, exact: true }));
  const text = (content) => shown(page.getByText(content, { exact: true }));
  const labelled = (label) => shown(page.getByLabel(label, { exact: true }));

  return {
    control,
    field,
    /** Starts the app at a path, signed in `as` a member if one is given. */
    async open(path, { as } = {}) {
      if (as) {
        await page.goto(`${product.url}/icon.svg`);
        await page.evaluate(
          (session) => localStorage.setItem('session', session),
          JSON.stringify(as),
        );
      }
      await page.goto(product.url + path);
    },
    tap: (name) => control(name).click(),
    doubleTap: (name) => control(name).dblclick(),
    type: (name, value) => field(name).fill(value),
    rate: (name, stars) => labelled(`${name} ${stars}`).click(),
    async dragPin() {
      await control('The pin').hover();
      const { x, y } = await control('The pin').boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + 70, y + 60, { steps: 4 });
      await page.mouse.up();
    },
    /** Taps a button that opens a picker, and chooses these files in it. */
    async pick(name, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(name).click(),
      ]);
      await chooser.setFiles(files);
    },
    /** Gives a function that lists the bytes of each upload from now on, until the page reloads. */
    async watchUploads() {
      // Read in the page, because Chromium does not report a body that is a Blob.
      const bodies = await page.evaluateHandle(() => {
        const sent = [];
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
          sent.push(body);
          send.call(this, body);
        };
        return sent;
      });
      const read = (sent) =>
        Promise.all(sent.map(async (body) => new Uint8Array(await body.arrayBuffer())));
      return async () => (await bodies.evaluate(read)).map((bytes) => Buffer.from(bytes));
    },
    /** Waits for the service worker first, so the test must allow it. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),
    slowNetwork: (delay) =>
      page.route('**/api/**', (route) => setTimeout(() => route.fallback().catch(() => {}), delay)),

    sees: (content) => expect(text(content)).toBeVisible(),
    seesNo: (content) => expect(text(content)).toHaveCount(0),
    seesLabel: (label) => expect(labelled(label)).toBeVisible(),
    seesNoLabel: (label) => expect(labelled(label)).toHaveCount(0),
    findsEnabled: (name) => expect(control(name)).toBeEnabled(),
    findsDisabled: (name) => expect(control(name)).toBeDisabled(),
    findsValue: (name, value) => expect(field(name)).toHaveValue(value),
  };
}

/** Answers every page with the empty shell, as a busy server does. */
export const serveShell = (page) =>
  page.route(/^(?!.*\/api\/)(?!.*\.\w+$)/, (route, request) =>
    route.continue({ url: new URL('/index.html', request.url()).href }),
  );

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}

let host;

export const test = base.extend({
  settings: [{}, { option: true }],
  /** A third party whose requests the test answers itself. */
  answeredLocally: ['', { option: true }],
  async product({ settings }, use) {
    const product = await startProduct(settings, (host ??= startServerHost()));
    await rendererStarted(product.url);
    await use(product);
    await product.stop();
  },
  /** Every test also holds that the page neither throws nor contacts a third party. */
  async user({ page, product, answeredLocally }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (new URL(request.url()).origin === answeredLocally) return;
      if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) faults.push(request.url());
    });
    await use(browserUser(page, product));
    expect(faults).toEqual([]);
  },
});

export { expect };
