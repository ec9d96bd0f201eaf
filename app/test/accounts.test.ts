import { act, renderHook, waitFor } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { keychain } from 'expo-secure-store';
import { createElement } from 'react';
import { call } from '../src/data/call';
import { useApi } from '../src/data/queries';
import { queryClient } from '../src/data/query-client';
import { session } from '../src/data/session';
import { signOut } from '../src/data/sign-out';
import { network } from './support/network';
import { phoneTest } from './support/phone';

const wrapper = (props) => createElement(QueryClientProvider, { client: queryClient, ...props });

phoneTest('a screen that stays open follows whoever is signed in', async ({ product }) => {
  const [first, second] = [await product.member(), await product.member()];
  session.set(first);
  const { result } = renderHook(() => useApi('getMe', {}).data?.id, { wrapper });
  await waitFor(() => expect(result.current).toBe(first.user.id));
  act(() => session.set(second));
  expect(result.current).toBeUndefined();
  await waitFor(() => expect(result.current).toBe(second.user.id));
});

phoneTest('a request that a sign-out overtakes does not ask to sign in', async ({ product }) => {
  session.set(await product.member());
  network.intercept = async ({ method }, send) => {
    if (method === 'GET') await signOut();
    return send();
  };
  await expect(call('getMe', {})).rejects.toMatchObject({ code: 'sign_in_required' });
  expect(session.prompt).toBeNull();
});

phoneTest("one person's request is not repeated for the next to sign in", async ({ product }) => {
  const [first, second] = [await product.member(), await product.member()];
  session.set(first);
  network.intercept = async ({ method }, send) => {
    if (method === 'DELETE' && session.user.id === first.user.id) {
      await signOut();
      session.set(second);
    }
    return send();
  };
  await expect(call('deleteMe', {})).rejects.toMatchObject({ code: 'sign_in_required' });
  expect((await second.send('getMe')).status).toBe(200);
});

phoneTest(
  'signing out offline keeps no token, and ends the sign-in later',
  async ({ product, user }) => {
    const member = await product.member();
    await user.open('/profile', { as: member });
    await user.goOffline();
    await user.tap('Sign out');
    await waitFor(() => expect(session.current).toBeNull());
    for (const token of [member.refreshToken, member.accessToken])
      expect([...keychain.values()].join()).not.toContain(token);

    await user.open('/profile');
    await user.goOnline();
    await waitFor(async () => expect((await member.send('getMe')).status).toBe(401));
    expect((await member.send('refreshSession', member)).status).toBe(401);
  },
);
