import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueue } from '../../src/services/coach/queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const job = (signal = new AbortController().signal) => ({ size: 10, deadline: Date.now() + 28_000, signal });
const taking = (ms: number) => vi.fn(() => new Promise((resolve) => setTimeout(resolve, ms, 'done')));

test('refuses at once a job that cannot meet its deadline', async () => {
  const queue = createQueue(1, 1000);
  const admitted = [queue.run(job(), taking(10_000)), queue.run(job(), taking(10_000))];
  await expect(queue.run(job(), taking(10_000))).rejects.toMatchObject({ code: 'busy' });
  await vi.runAllTimersAsync();
  expect(await Promise.all(admitted)).toEqual(['done', 'done']);
});

test('always takes a job when idle, and learns that the model is faster than it assumed', async () => {
  const queue = createQueue(1, 5000);
  for (let round = 0; round < 12; round++)
    await Promise.all([queue.run(job(), taking(100)), vi.runAllTimersAsync()]);
  const burst = Promise.all(Array.from({ length: 10 }, () => queue.run(job(), taking(100))));
  await vi.runAllTimersAsync();
  expect(await burst).toHaveLength(10);
});

test('a job abandoned while it waits never runs, and gives up its place', async () => {
  const queue = createQueue(1, 1000);
  const [leaving, never] = [new AbortController(), taking(10_000)];
  const first = queue.run(job(), taking(10_000));
  const abandoned = queue.run(job(leaving.signal), never);
  leaving.abort('left');
  await expect(abandoned).rejects.toBe('left');
  const third = queue.run(job(), taking(10_000));
  await vi.runAllTimersAsync();
  expect(await Promise.all([first, third])).toEqual(['done', 'done']);
  expect(never).not.toHaveBeenCalled();
});
