import { ServiceFailure } from '@/lib/places/failure';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { createParking, LONGEST_WAIT_MS, lookupOf } from '@/lib/places/parking';
import { importQuest } from '@/lib/sharing/importQuest';
import { questToGpx } from '@/lib/sharing/questGpx';
import { questToText } from '@/lib/sharing/questText';
import { systemClock } from '@/lib/time/clock';
import { createQuestDevice, placeAtMile, planOf } from '@/testing/testQuests';

import { fixedPoints } from './course';
import { describeDrive } from './describeDrive';
import { drivingLinks } from './links';
import { prepareDrive } from './questDrive';
import { remainingRun } from './run';
import { targetOf } from '@/lib/places/target';

const FALLS = placeAtMile(10);
const LOT = { kind: 'parking', name: 'Falls Lot', lat: 44.005, lon: -120.8 };
const point = ({ lat, lon }) => ({ lat, lon });
const failing = (kind) => async () => Promise.reject(new ServiceFailure(kind, 'No answer'));

describe('parking for a link', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function setUp(answer) {
    const accessTo = jest.fn(answer);
    const parking = createParking({ places: { accessTo }, clock: systemClock });
    return { parking, accessTo, shown: (place = FALLS) => lookupOf(parking.store.getState(), place) };
  }
  const lotAfter = (ms) => () => systemClock.sleep(ms).then(() => LOT);

  test('an answer three seconds late is waited for, and asked for once', async () => {
    const { parking, accessTo, shown } = setUp(lotAfter(3000));
    void parking.find(FALLS);
    const settling = parking.settle(FALLS);
    await jest.advanceTimersByTimeAsync(2999);
    expect(shown().status).toBe('finding');
    await jest.advanceTimersByTimeAsync(1);
    expect([await settling, shown().access, accessTo.mock.calls.length]).toEqual([LOT, LOT, 1]);
  });

  test('an answer that comes after the link has gone does not change the words', async () => {
    const { parking, shown } = setUp(lotAfter(LONGEST_WAIT_MS + 1000));
    const settling = parking.settle(FALLS);
    await jest.advanceTimersByTimeAsync(LONGEST_WAIT_MS + 2000);
    expect([await settling, shown()]).toEqual([undefined, { status: 'failed' }]);
  });

  test('after a 504 a link asks no second time, but "Check again" does', async () => {
    const { parking, accessTo } = setUp(async () => LOT);
    accessTo.mockImplementationOnce(failing('busy'));
    await parking.find(FALLS);
    expect(await parking.settle(FALLS)).toBeUndefined();
    await parking.find(FALLS);
    expect(await parking.settle(FALLS)).toEqual(LOT);
  });

  test('"Delete all data" also drops an answer that is on its way', async () => {
    const { parking, shown } = setUp(lotAfter(1000));
    void parking.find(FALLS);
    parking.forget();
    await jest.advanceTimersByTimeAsync(1000);
    expect(shown()).toBeUndefined();
  });

  test('the guide asks no server for a drive-to point or an approximate place', async () => {
    const { parking, accessTo } = setUp(async () => LOT);
    const lake = bundledGuide.all().find(({ id }) => id === 'guide/co-hanging-lake');
    const rough = { ...lake, guide: { tier: 1, effort: 'walk', isApproximate: true } };
    const linkTo = async (place) =>
      drivingLinks({ platform: 'android' }, [targetOf({ place, access: await parking.settle(place) })])[0];
    expect(await linkTo(lake)).toBe('google.navigation:q=39.589340,-107.190270&mode=d');
    expect(await linkTo(rough)).toBe('google.navigation:q=Hanging%20Lake%2C%20Colorado&mode=d');
    expect(accessTo).not.toHaveBeenCalled();
  });
});

describe('a stop', () => {
  async function setUp(accessTo, positionState = { permission: 'denied', fix: null }, currentFix) {
    const device = createQuestDevice();
    const app = await device.launch();
    app.places.accessTo = accessTo;
    const id = await app.start();
    await app.add(id, 10);
    const position = { store: { getState: () => positionState }, currentFix };
    const dependencies = {
      quests: app.quests,
      position,
      directions: { waypointLimit: 3 },
      clock: device.clock,
    };
    const drive = (run, plan = async (course) => fixedPoints(course)) =>
      prepareDrive(dependencies, id, { run }, plan);

    /** Where Navigate, Navigate all, the shared text and the GPX file lead. */
    async function everyLink() {
      const [one, all] = [await drive([app.find(id).stops[0].id]), await drive(remainingRun(app.find(id)))];
      const [quest, [route]] = [app.find(id), planOf().routes];
      const inText = /query=([\d.]+),([-\d.]+)/.exec(questToText(quest, route, 'imperial'));
      const inFile = /<wpt lat="([\d.]+)" lon="([-\d.]+)"/.exec(questToGpx(quest, route));
      const written = [inText, inFile].map(([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }));
      return [one.points[0], all.points[0], ...written].map(({ lat, lon }) =>
        [lat, lon].map((n) => n.toFixed(5)).join(),
      );
    }
    return { app, id, drive, everyLink };
  }

  test('added offline leads to one point in every link, and to its parking once that is found', async () => {
    const { app, id, everyLink } = await setUp(failing('offline'));
    app.places.accessTo = async () => LOT;
    expect(await everyLink()).toEqual(Array(4).fill('44.01000,-120.79879'));
    await app.quests.lookUpStop(id, app.find(id).stops[0].id);
    expect(await everyLink()).toEqual(Array(4).fill('44.00500,-120.80000'));
  });

  test('comes back from a GPX file with its own position and its parking, unless it was moved', async () => {
    const { app, id } = await setUp(async () => LOT);
    const file = questToGpx(app.find(id), planOf().routes[0]);
    const stopIn = async (text) => (await importQuest(new TextEncoder().encode(text))).stops[0];
    expect(await stopIn(file)).toMatchObject({ place: point(FALLS), access: LOT });
    const moved = await stopIn(file.replace(/<wpt lat="[\d.]+"/, '<wpt lat="44.1"'));
    expect(targetOf(moved)).toEqual({ lat: 44.1, lon: LOT.lon });
  });

  test('is still reached when the roads cannot be read, and the notice says so', async () => {
    const { app, id, drive } = await setUp(async () => LOT);
    const opened = await drive([app.find(id).stops[0].id], () => Promise.reject(new Error('Unreadable')));
    expect(opened.points.map(point)).toEqual([point(LOT)]);
    expect(describeDrive(opened)).toContain('the maps app picks its own');
  });

  test.each([
    ['granted', 5000, 35],
    ['granted', 3_600_000, 0],
    ['undetermined', 5000, 0],
  ])('with location %s and a fix %i ms old is planned from km %i', async (permission, ageMs, km) => {
    const currentFix = async () => ({ kind: 'fix', point: { lat: 44, lon: -120.52 }, ageMs });
    const { app, id, drive } = await setUp(async () => null, { permission, fix: null }, currentFix);
    const plan = jest.fn(async (course) => fixedPoints(course));
    await drive(remainingRun(app.find(id)), plan);
    expect(plan.mock.calls[0][0].from.alongM).toBe(km * 1000);
  });
});
