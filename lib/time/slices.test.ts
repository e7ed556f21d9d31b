import { range } from 'd3-array';

import { forEachInSlices } from './slices';

afterEach(() => jest.restoreAllMocks());

test('jobs that run side by side take turns, with one slice in each task', async () => {
  let now = Date.now();
  // Each item outlasts a slice.
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const tasks: string[][] = [[]];
  let watch = setImmediate(function endTask() {
    tasks.push([]);
    watch = setImmediate(endTask);
  });
  await Promise.all(['a', 'b'].map((job) => forEachInSlices(range(3), (n) => tasks.at(-1)!.push(job + n))));
  clearImmediate(watch);
  expect(tasks.filter((task) => task.length > 0)).toEqual([['a0', 'b0'], ['a1'], ['b1'], ['a2'], ['b2']]);
});
