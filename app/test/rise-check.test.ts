import { copiedTexts } from 'expo-clipboard';
import { sharedTexts } from 'expo-sharing';
import { phoneTest } from './support/phone';

phoneTest(
  'a visitor checks a rise offline, copies the message and gets a reminder',
  async ({ user }) => {
    await user.open('/');
    await user.goOffline();
    await user.tap(/^Is this rise allowed/);
    await user.tap(/^Day the lease began/);
    for (const name of [String(new Date().getFullYear() - 2), 'March', '15']) await user.tap(name);
    await user.tap('My first rent');
    await user.type('First monthly rent', '$1.000');
    await user.type('New rent that the owner asks (optional)', '50 bin TL');
    await user.tap('Work it out');
    await user.sees('Use the same currency as the rent.');
    await user.type('New rent that the owner asks (optional)', '1200');
    await user.tap('Work it out');
    await user.sees('$200 a month above');

    await user.tap('Copy the message');
    expect(copiedTexts).toEqual([expect.stringContaining('go on with $1,000')]);
    await user.tap(/^Remind me every year/);
    expect(sharedTexts).toEqual([expect.stringMatching(/DTSTART;VALUE=DATE:\d{4}0315/)]);
    await user.tap(/^Know your rights/);
    await user.sees('Your other rights');
  },
);
