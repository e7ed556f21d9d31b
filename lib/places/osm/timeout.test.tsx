import { range } from 'd3-array';

import { searchPlaces } from '@/lib/discovery/search';
import { createRouteLine } from '@/lib/geo/routeLine';
import { systemClock } from '@/lib/time/clock';
import { eastward, FAKE_SERVERS } from '@/testing/fakePlaces';
import { repositoryOf, within } from '@/testing/findAlong';
import { network } from '@/testing/nativeNetworking';
import { answerOverpass, osmNode } from '@/testing/overpassStandIn';

import { createOsmService } from './service';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: jest.requireActual('@/testing/nativeNetworking').nativeNetworking,
}));
// The build that a phone gets, on React Native's own XMLHttpRequest.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

jest.useFakeTimers();
// The scheduler keeps the real timers, which the faked minute would outrun.
jest.mock('scheduler', () => ({ unstable_scheduleCallback: (_, run) => setTimeout(run) }));

const connect = () => createOsmService({ servers: FAKE_SERVERS, clock: systemClock, canSetUserAgent: true });

test('15 s of silence is a time-out, not a lost connection, and the request is ended', async () => {
  network.answer = () => null;
  const failed = jest.fn();
  connect().nearby(44, -121, 1000).catch(failed);
  await jest.advanceTimersByTimeAsync(14_900);
  expect([failed.mock.calls.length, network.open.size]).toEqual([0, 1]);
  await jest.advanceTimersByTimeAsync(200);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'tooHeavy', pauseMs: 30_000 }));
  expect(network.open.size).toBe(0);
});

test('with the first of six chunks too heavy to answer whole, all six arrive', async () => {
  const peaks = range(6).map((n) =>
    osmNode(n, 44.01, -120.9 + 0.6 * n, { natural: 'peak', name: `Peak ${n}` }),
  );
  const onChange = jest.fn();
  let heavy: string | undefined;
  network.answer = (form) => {
    const query = decodeURIComponent(form.slice('data='.length).replaceAll('+', ' '));
    const elements = answerOverpass(query, peaks);
    if (elements.length > 0) heavy ??= query;
    return query === heavy ? null : JSON.stringify({ elements });
  };
  const search = searchPlaces({
    repository: repositoryOf(connect(), systemClock),
    line: createRouteLine(eastward(3.6)),
    scope: within(5),
    onChange,
  });
  for (let second = 0; second < 60; second++) await jest.advanceTimersByTimeAsync(1000);
  search.stop();
  const [{ discoveries }, progress] = onChange.mock.lastCall;
  expect(progress).toMatchObject({ chunksDone: 6, chunksTotal: 6, unsearched: [], failure: null });
  expect(discoveries.map(({ name }) => name).sort()).toEqual(peaks.map(({ tags }) => tags.name));
});
