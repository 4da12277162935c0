import { endpoint, pageOf, pageQuery } from '@tandem/core/api/endpoint';
import { ApiError } from '@tandem/core/api/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { z } from 'zod';
import { sendRequest } from '@/adapters/network/http';
import { accountStorage } from '@/adapters/storage/storage';
import { json, sampleProfile, tokenFor } from '@/testing/account';
import { useAccount } from './account';
import { call } from './api';
import { queryClient } from './cache';
import { callInBackground } from './client';
import { usePagedApi } from './queries';

jest.mock('@/adapters/network/http', () => ({ sendRequest: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const list = endpoint({
  method: 'GET',
  path: '/numbers',
  summary: '',
  access: 'signedIn',
  query: pageQuery,
  reply: pageOf(z.number()),
});

const signInAs = (id) =>
  useAccount.setState({ token: tokenFor(id), profile: sampleProfile({ id }) });

function openList() {
  return renderHook(() => usePagedApi(list, { query: {} }, { persist: true }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
}

beforeAll(() => queryClient.setQueryDefaults([list.path], { gcTime: Infinity }));

test('a list pages, and its first page opens with no signal for that account alone', async () => {
  signInAs('ana');
  sendRequest.mockImplementation(async ({ url }) =>
    json(
      200,
      url.includes('cursor=2')
        ? { items: [3], nextCursor: null }
        : { items: [1, 2], nextCursor: '2' },
    ),
  );
  const online = openList();
  await waitFor(() => expect(online.result.current.data).toEqual([1, 2]));
  act(() => online.result.current.loadMore());
  await waitFor(() => expect(online.result.current.data).toEqual([1, 2, 3]));
  await waitFor(async () => expect(await accountStorage('ana', 'cache/').names()).toHaveLength(1));
  online.unmount();

  queryClient.clear();
  sendRequest.mockRejectedValue(new ApiError('offline'));
  const offline = openList();
  await waitFor(() =>
    expect(offline.result.current).toMatchObject({ data: [1, 2], error: { code: 'offline' } }),
  );
  offline.unmount();

  queryClient.clear();
  signInAs('bor');
  const another = openList();
  await waitFor(() => expect(another.result.current.error).toMatchObject({ code: 'offline' }));
  expect(another.result.current.data).toBeUndefined();
});

test.each(['planRequired', 'operatorReadOnly'])(
  '%s opens the paywall, unless the call was made in the background',
  async (code) => {
    signInAs('ana');
    sendRequest.mockResolvedValue(json(402, { code, message: '' }));

    await expect(callInBackground(list, { query: {} })).rejects.toMatchObject({ status: 402 });
    expect(router.navigate).not.toHaveBeenCalled();
    await expect(call(list, { query: {} })).rejects.toMatchObject({ status: 402 });
    expect(router.navigate).toHaveBeenCalledWith('/plan');
  },
);
