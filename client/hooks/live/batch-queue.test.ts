import { createBatchQueue } from './batch-queue';

it('joins the items that arrive during a batch into the next one', async () => {
  let finishBatch;
  const handleBatch = jest.fn(
    () => new Promise((resolve) => (finishBatch = resolve)),
  );
  const queue = createBatchQueue(handleBatch);

  for (const item of [1, 2, 3]) {
    queue.addItem(item);
    await jest.runAllTimersAsync();
  }
  finishBatch();
  await jest.runAllTimersAsync();

  expect(handleBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

it('handles no item that was cleared', async () => {
  const handleBatch = jest.fn();
  const queue = createBatchQueue(handleBatch);

  queue.addItem(1);
  queue.clearItems();
  await jest.runAllTimersAsync();

  expect(handleBatch).not.toHaveBeenCalled();
});
