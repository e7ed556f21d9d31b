import { fixAt, walk } from '@/testing/hikeFixes';
import { createPhone, startHike } from '@/testing/hikePhone';

import { formatHikeDate } from './wording';

const HOUR = 3600;
/** How many seconds a clock is off at the nth fix. */
type ClockError = (index: number) => number;
const right: ClockError = () => 0;
const from =
  (first: number, seconds: number): ClockError =>
  (index) =>
    index >= first ? seconds : 0;
const only =
  (nth: number, seconds: number): ClockError =>
  (index) =>
    index === nth ? seconds : 0;

test.each<[string, phone: ClockError, receiver: ClockError]>([
  ['one fix is stamped a day ahead', right, only(100, 24 * HOUR)],
  ['one fix is stamped half an hour back', right, only(800, -HOUR / 2)],
  ['both clocks go back an hour, to before the start', from(100, -HOUR), from(100, -HOUR)],
  ['both clocks go back an hour, into the hike', from(800, -HOUR), from(800, -HOUR)],
  ['both clocks go back a minute', from(800, -60), from(800, -60)],
  ['only the phone goes back an hour', from(500, -HOUR), right],
  ['only the receiver goes back an hour', right, from(500, -HOUR)],
  ['the phone is three hours ahead of its fixes', right, from(0, -3 * HOUR)],
  ['the phone is three hours behind its fixes', right, from(0, 3 * HOUR)],
])('6,000 m in 5,000 s are recorded when %s', async (_, phoneError, receiverError) => {
  const { phone, recorder } = await startHike();
  for (const [index, fix] of walk(1001).entries()) {
    phone.seconds = index * 5 + phoneError(index);
    await recorder.addFixes([{ ...fix, t: fix.t + receiverError(index) * 1000 }]);
  }
  const hike = (await recorder.finish())!;
  expect(hike.distanceM).toBeCloseTo(6000, 0);
  // The interval in which the phone's clock changed cannot be known.
  expect([4995, 5000]).toContain(hike.elapsedS);
});

test('a cached first fix, however often it comes, is not taken for a wrong clock', async () => {
  const { phone, recorder } = await startHike();
  const cached = fixAt(-600, 5560);
  for (const [seconds, fix] of [
    [0, cached],
    [3, cached],
    [5, fixAt(5, 0)],
    [65, fixAt(65, 111)],
  ] as const) {
    phone.seconds = seconds;
    await recorder.addFixes([fix]);
  }
  expect((await recorder.finish())?.distanceM).toBeCloseTo(111, 0);
});

test('batches that come late, or twice, are not taken for a wrong clock', async () => {
  const { phone, recorder } = await startHike();
  phone.seconds = 500;
  for (const nth of [0, 3, 1, 2, 2, 4]) await recorder.addFixes(walk(100).slice(nth * 20, nth * 20 + 20));
  expect((await recorder.finish())?.distanceM).toBeCloseTo(594, 0);
});

test.each([
  ['weak', (seconds: number) => [fixAt(seconds, 60, 100, 80)]],
  ['no', () => []],
])('a kill after 30 minutes of %s signal keeps those minutes', async (_, deliveryAt) => {
  const { phone, recorder } = await startHike();
  for (phone.seconds = 0; phone.seconds <= 1860; phone.seconds += 15) {
    await recorder.addFixes(
      phone.seconds <= 60 ? [fixAt(phone.seconds, phone.seconds)] : deliveryAt(phone.seconds),
    );
  }
  phone.seconds = 14 * HOUR;
  expect(await (await phone.launch()).recorder.finish()).toMatchObject({
    elapsedS: 1860,
    distanceM: expect.closeTo(60, 0),
  });
});

test('a hike keeps the date of the place where it began', async () => {
  const inHawaii = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(600);
  const { recorder } = await createPhone().launch();
  await recorder.start();
  inHawaii.mockRestore();
  const hike = (await recorder.finish())!;
  expect(formatHikeDate({ ...hike, startedAt: Date.parse('2027-03-05T19:10-10:00') })).toBe('Mar 5, 2027');
  expect(formatHikeDate({ utcOffsetMin: 600, startedAt: Date.parse('2027-03-05T06:00+10:00') })).toBe(
    'Mar 5, 2027',
  );
});
