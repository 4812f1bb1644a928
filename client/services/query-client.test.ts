import { QueryObserver } from '@tanstack/react-query';
import {
  createQueryClient,
  patchQueries,
  refreshQueries,
} from './query-client';

const queryKey = ['names'];

it('refreshQueries discards the response in flight of a first load', async () => {
  const queryClient = createQueryClient();
  let resolveFirstLoad;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstLoad = resolve)))
    .mockResolvedValue(['new']);
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  const refresh = refreshQueries(queryClient, { queryKey });
  resolveFirstLoad(['old']);
  await refresh;

  expect(queryClient.getQueryData(queryKey)).toEqual(['new']);
});

it('patchQueries leaves an invalidated query invalidated', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, ['old']);
  await queryClient.invalidateQueries({ queryKey });

  patchQueries(queryClient, queryKey, () => ['patched']);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: ['patched'],
    isInvalidated: true,
  });
});
