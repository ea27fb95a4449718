import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { closeQueryClient } from './query-client';

afterEach(() => jest.useRealTimers());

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
