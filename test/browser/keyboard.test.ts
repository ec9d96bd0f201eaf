import { chooseArea, enterCode, pickMonth, RATINGS } from '../acceptance/steps';
import { BODY } from '../support/samples';
import { expect, test } from './fixtures';

/** The same person without a mouse: every control is reached with Tab, and must show its focus. */
function withKeyboard(user, page) {
  async function reach(control) {
    await expect(control).toBeEnabled();
    const focused = () => control.evaluate((element) => element === document.activeElement);
    for (let stops = 0; stops < 60 && !(await focused()); stops++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport();
  }
  async function press(control, key, times = 1) {
    await reach(control);
    await expect(control).not.toHaveCSS('outline-style', 'none');
    for (let count = 0; count < times; count++) await page.keyboard.press(key);
  }
  return {
    press,
    tap: (name) => press(user.control(name), 'Enter'),
    async type(name, value) {
      await reach(user.field(name));
      await page.keyboard.insertText(value);
    },
  };
}

test('with only a keyboard, a tenant signs in, adds a place, reviews it and finds it', async ({
  user,
  product,
  page,
}) => {
  const keys = withKeyboard(user, page);
  await user.open('/');
  await chooseArea(keys);
  await keys.tap('Add this place');
  await keys.tap('Sign in');
  await enterCode(keys, product, 'tenant@rental.test');
  await keys.type('Address', 'Örnek Sk. No:12');
  await keys.press(user.control('The pin'), 'ArrowRight', 3);
  await keys.tap('Confirm pin');

  for (const [name, stars] of Object.entries(RATINGS))
    await keys.press(page.getByRole('slider', { name }), 'ArrowRight', stars);
  await keys.tap('Next');
  await pickMonth(keys, 'Tenancy start', 2022, 'March');
  for (const end of ['2024', 'May']) await keys.tap(end);
  await expect(user.control('Tenancy start: March 2022')).toBeFocused();
  await keys.press(user.control('All'), 'Space');
  await keys.tap('Next');
  await keys.type('Title', 'A fair deal');
  await keys.type('Your review', BODY);
  await keys.tap('Submit');
  await keys.tap('See my review');
  for (const [name, stars] of Object.entries(RATINGS))
    await user.seesLabel(`${name}: ${stars}.0 out of 5`);
  await user.sees('Deposit returned');

  await keys.tap('More about this place');
  await user.sees('Send a notice');
  await page.keyboard.press('Escape');
  await expect(user.control('More about this place')).toBeFocused();
  await keys.tap('Back');
  await keys.tap('Search');
  await keys.tap(/^Örnek Sk\. No:12/);
  await user.sees(BODY);
});
