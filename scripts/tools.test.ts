import { spawnSync } from 'node:child_process';

import { formatMarker } from '@/lib/format/route';
import { environmentFor } from '@/testing/environment';

const ON_THE_SAMPLE = environmentFor({ osrmUrl: '', overpassUrl: '', nominatimUrl: '', contact: '' });

const run = (tool, ...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', `scripts/${tool}.ts`, ...args], {
    encoding: 'utf8',
    env: ON_THE_SAMPLE,
  });

test('the quest table puts each place at the mile that the screen shows', () => {
  const drive = ['--from', 'portland', '--to', 'Cannon Beach'];
  const { discoveries, routeDistanceM } = JSON.parse(run('quest', ...drive, '--json').stdout);
  const rows = run('quest', ...drive)
    .stdout.trim()
    .split('\n')
    .slice(2);
  expect(rows.length).toBeGreaterThan(10);
  expect(rows.map((row) => `mile ${row.split(/ {2,}/)[1]}`)).toEqual(
    discoveries.map(({ alongRouteM }) => formatMarker(alongRouteM, routeDistanceM, 'imperial')),
  );
});

test('nearby lists the chosen categories within the range, nearest first', () => {
  const { places } = JSON.parse(
    run('nearby', '--at', 'Multnomah Falls', '--range', '5 mi', '--categories', 'Waterfalls', '--json')
      .stdout,
  );
  const distances = places.map(({ distanceM }) => distanceM);
  expect(places[0]).toMatchObject({ name: 'Multnomah Falls', state: 'Oregon' });
  expect(new Set(places.map(({ category }) => category))).toEqual(new Set(['waterfall']));
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThan(8047);
});

test('a refusal is one line on stderr and a non-zero exit', () => {
  expect(run('quest', '--from', 'Portland', '--to', 'Boise', '--range', '7')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: '--range must be 5, 15 or 25, not "7".\n',
  });
});
