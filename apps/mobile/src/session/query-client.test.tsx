import { createEventChannel } from '@drone-pilot/local-store/event-channel';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { closeQueryClient, createQueryClient } from './query-client';

afterEach(() => jest.useRealTimers());

it('leaves the query of a hidden screen stale after a write during its read', async () => {
  const events = createEventChannel();
  const options = {
    queryKey: ['totals'],
    queryFn: async () => 'result from before the write',
    meta: { topics: ['log'] },
    staleTime: Infinity,
    gcTime: Infinity,
  };
  const observer = new QueryObserver(createQueryClient({ events }), options);
  observer.subscribe(jest.fn());
  observer.setOptions({ ...options, enabled: false });

  events.emit({ topic: 'log', origin: 'sync' });

  await waitFor(() => expect(observer.getCurrentResult().isFetching).toBe(false));
  expect(observer.getCurrentQuery().isStaleByTime(Infinity)).toBe(true);
});

it('repeats a first read that was in progress during a write', async () => {
  const events = createEventChannel();
  const observer = new QueryObserver(createQueryClient({ events }), {
    queryKey: ['totals'],
    queryFn: jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after'),
    meta: { topics: ['log'] },
    staleTime: Infinity,
    gcTime: Infinity,
  });
  observer.subscribe(jest.fn());

  events.emit({ topic: 'log', origin: 'sync' });

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('after'));
});

it('removes a query that a mounted observer recreates after closeQueryClient', () => {
  const queryClient = new QueryClient();
  const options = { queryKey: ['weather'], enabled: false };
  const observer = new QueryObserver(queryClient, options);
  const unsubscribe = observer.subscribe(jest.fn());

  closeQueryClient(queryClient);
  observer.setOptions(options);
  unsubscribe();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('leaves no timer for a query that setQueryData recreates after closeQueryClient', () => {
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  closeQueryClient(queryClient);

  queryClient.setQueryData(['weather'], 'late result');

  expect(jest.getTimerCount()).toBe(0);
});
