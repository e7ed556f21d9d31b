import { ServiceFailure } from '@/lib/places/failure';
import { loadTowns } from '@/lib/places/towns';
import type { SearchResult } from '@/lib/places/types';
import { createMemoryStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';

import { createPicker } from './picker';

const place = (name: string): SearchResult => ({
  id: name,
  name,
  kind: 'Waterfall',
  category: 'waterfall',
  source: 'osm',
  state: 'Oregon',
  lat: 45,
  lon: -122,
  tags: {},
});

async function openPicker(records = createRecords(createMemoryStore())) {
  const asked: { resolve(results: SearchResult[]): void; reject(error: Error): void }[] = [];
  const search = () => new Promise<SearchResult[]>((resolve, reject) => asked.push({ resolve, reject }));
  const picker = createPicker({ places: { search }, records, loadTowns });
  await picker.load();
  return { picker, asked, records, state: picker.store.getState };
}

test('typing suggests towns without asking the service', async () => {
  const { picker, asked, state } = await openPicker();
  picker.setText('Bend OR');
  expect(state().towns[0]).toMatchObject({ name: 'Bend', state: 'Oregon' });
  expect(asked).toEqual([]);
});

test('coordinates, possible or not, need no request', async () => {
  const { picker, asked, state } = await openPicker();
  picker.setText('44.5, -120.25');
  await picker.submit();
  expect(state().point).toEqual({ lat: 44.5, lon: -120.25 });
  picker.setText('95, 10');
  await picker.submit();
  expect(state()).toMatchObject({ point: null, problem: expect.any(String) });
  expect(asked).toEqual([]);
});

test('a slow earlier answer never replaces a newer one', async () => {
  const { picker, asked, state } = await openPicker();
  picker.setText('first');
  const slow = picker.submit();
  picker.setText('second');
  const fast = picker.submit();
  asked[1]?.resolve([place('Second')]);
  await fast;
  asked[0]?.resolve([place('First')]);
  await slow;
  expect(state().results).toEqual([place('Second')]);
});

test('a failed search is not an empty one, and the suggestions stay', async () => {
  const { picker, asked, state } = await openPicker();
  picker.setText('Boise');
  const search = picker.submit();
  asked[0]?.reject(new ServiceFailure('offline', 'No answer'));
  await search;
  expect(state()).toMatchObject({ failure: 'offline', results: null, isSearching: false });
  expect(state().towns).not.toEqual([]);
});

test('chosen places come back once each, newest first, and match by any word', async () => {
  const earlier = await openPicker();
  for (const name of ['Latourell Falls', 'Lost Lake', 'Latourell Falls'])
    await earlier.picker.remember(place(name));
  const { picker, state } = await openPicker(earlier.records);
  expect(state().recents).toEqual([place('Latourell Falls'), place('Lost Lake')]);
  picker.setText('LAKE');
  expect(state().recents).toEqual([place('Lost Lake')]);
});
