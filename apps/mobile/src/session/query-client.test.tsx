import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { closeQueryClient } from './query-client';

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
