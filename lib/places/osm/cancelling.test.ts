import { cellAt } from '@/lib/geo/grid';
import { followServers } from '@/lib/places/serverChoice';
import type { PlaceService } from '@/lib/places/types';
import { withPhoneSignals } from '@/testing/phoneSignals';
import { FAULTS, startStandIn, type StandIn, type StandInOptions } from '@/testing/standIn';

import { createOsmService } from './service';

const here = { lat: 44, lon: -121 };
const chunk = { cells: [cellAt(here)] };
const ABORTED = { name: 'AbortError' };

const CALLS: Record<keyof PlaceService, (places: PlaceService, signal?: AbortSignal) => Promise<unknown>> = {
  routes: (places, signal) => places.routes([here, { lat: 44, lon: -120 }], signal),
  search: (places, signal) => places.search('Bend', here, signal),
  placesAlong: (places, signal) => places.placesAlong(chunk, ['lake'], signal),
  nearby: (places, signal) => places.nearby(44, -121, 1000, signal),
  parksAround: (places, signal) => places.parksAround(here, signal),
  accessTo: (places, signal) =>
    places.accessTo({ id: 'node/1', name: '', category: 'lake', ...here }, signal),
  reverseState: (places, signal) => places.reverseState(44, -121, signal),
};

withPhoneSignals();
let standIn: StandIn;
afterEach(() => standIn.close());

/** The first request meets the fault. Time stands still until the test ends a wait. */
async function setUp(first: Awaited<ReturnType<NonNullable<StandInOptions['fault']>>>) {
  standIn = await startStandIn({ elements: [], fault: (_, index) => (index === 0 ? first : null) });
  const waits: { ms: number; end: () => void }[] = [];
  const clock = { now: () => 0, sleep: (ms: number) => new Promise<void>((end) => waits.push({ ms, end })) };
  const listeners: (() => void)[] = [];
  const onChange = (listener: () => void) => {
    listeners.push(listener);
    return () => undefined;
  };
  const app = followServers({ current: () => standIn.servers, onChange }, (servers, pauses) =>
    createOsmService({ servers, pauses, clock, canSetUserAgent: true }),
  );
  const service = createOsmService({ servers: standIn.servers, clock, canSetUserAgent: true });
  return { app, service, waits, changeServers: () => listeners.forEach((listener) => listener()) };
}

async function until(isTrue: () => unknown) {
  while (!isTrue()) await new Promise((resolve) => setTimeout(resolve));
}

test.each(Object.entries(CALLS))(
  '%s hangs up when cancelled, and the next keeps the pace',
  async (_, call) => {
    const { service, waits } = await setUp('hang');
    const caller = new AbortController();
    const answer = call(service, caller.signal);
    await until(() => standIn.requests[0]);
    caller.abort();
    await expect(answer).rejects.toMatchObject(ABORTED);
    await standIn.requests[0]?.closed;

    const next = call(service);
    await until(() => waits[0]);
    expect(waits[0]?.ms).toBe(1100);
    waits[0]?.end();
    await next;
    expect(standIn.requests).toHaveLength(2);
  },
);

test('a request that is cancelled in the queue rejects at once and is never sent', async () => {
  const { service, waits } = await setUp('hang');
  const [first, second] = [new AbortController(), new AbortController()];
  const hanging = service.placesAlong(chunk, ['lake'], first.signal);
  const queued = service.placesAlong(chunk, ['beach'], second.signal);
  const last = service.placesAlong(chunk, ['park']);
  await until(() => standIn.requests[0]);
  second.abort();
  await expect(queued).rejects.toMatchObject(ABORTED);

  first.abort();
  await expect(hanging).rejects.toMatchObject(ABORTED);
  await until(() => waits[0]);
  waits[0]?.end();
  await last;
  expect(standIn.requests.map(({ query }) => /beach/.test(query))).toEqual([false, false]);
});

test('cancelling ends the wait after a 429, but not the pause', async () => {
  const { app, waits, changeServers } = await setUp(FAULTS.rateLimited);
  await expect(CALLS.routes(app.places)).rejects.toMatchObject({ kind: 'busy' });
  expect(app.serverPauses.getState()).toEqual({ [standIn.servers.osrmUrl!]: 30_000 });
  const caller = new AbortController();
  const waiting = CALLS.routes(app.places, caller.signal);
  await until(() => waits[0]);
  caller.abort();
  await expect(waiting).rejects.toMatchObject(ABORTED);

  changeServers();
  void CALLS.routes(app.places);
  await until(() => waits[1]);
  expect(waits.map(({ ms }) => ms)).toEqual([30_000, 30_000]);
  expect(standIn.requests).toHaveLength(1);
});

test('one caller’s cancelling leaves another with the same question its answer', async () => {
  const { service, waits } = await setUp('hang');
  const caller = new AbortController();
  const [cancelled, wanted] = [CALLS.routes(service, caller.signal), CALLS.routes(service)];
  await until(() => standIn.requests[0]);
  caller.abort();
  await expect(cancelled).rejects.toMatchObject(ABORTED);
  await until(() => waits[0]);
  waits[0]?.end();
  expect(await wanted).toHaveLength(1);
});

test.each(['a change of servers', 'deleting all data'])('no request outlives %s', async (event) => {
  const { app, changeServers } = await setUp('hang');
  const answers = Promise.allSettled(Object.values(CALLS).map((call) => call(app.places)));
  await until(() => standIn.requests.length === 3);
  if (event === 'deleting all data') app.forgetAnswers();
  else changeServers();
  for (const answer of await answers) expect(answer).toMatchObject({ reason: ABORTED });
  await Promise.all(standIn.requests.map(({ closed }) => closed));
  expect(standIn.requests).toHaveLength(3);
});
