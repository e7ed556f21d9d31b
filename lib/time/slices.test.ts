import { range } from 'd3-array';

import { forEachInSlices } from './slices';

let now = Date.now();
afterEach(() => jest.restoreAllMocks());

/** The items that each task of the event loop visited. */
async function tasksOf(priorities) {
  // The scheduler may have a task left from the test before.
  await new Promise((resolve) => setImmediate(() => setImmediate(resolve)));
  // Each item outlasts a slice.
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const tasks: string[][] = [[]];
  let watch = setImmediate(function endTask() {
    tasks.push([]);
    watch = setImmediate(endTask);
  });
  await Promise.all(
    Object.entries(priorities).map(([job, priority]) =>
      forEachInSlices(range(3), (n) => tasks.at(-1)!.push(job + n), priority),
    ),
  );
  clearImmediate(watch);
  return tasks.filter((task) => task.length > 0);
}

test('jobs that run side by side take turns, with one slice in each task', async () => {
  expect(await tasksOf({ a: 'rest', b: 'rest' })).toEqual([['a0', 'b0'], ['a1'], ['b1'], ['a2'], ['b2']]);
});

test('a job that rows wait for goes first', async () => {
  expect(await tasksOf({ a: 'rest', b: 'rows' })).toEqual([['a0', 'b0'], ['b1'], ['b2'], ['a1'], ['a2']]);
});
