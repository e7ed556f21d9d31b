import { createTapGuard } from './tapGuard';

/** Which of these taps act, each given as control, y and time. */
function acting(...taps: [control: string, y: number, at: number][]) {
  const isRepeat = createTapGuard();
  return taps.filter(([control, y, at]) => !isRepeat({ control, x: 100, y, at })).map(([control]) => control);
}

test.each([0, 150, 300])('a second tap %i ms after the first does nothing', (gapMs) => {
  expect(acting(['Navigate', 500, 0], ['Navigate', 540, gapMs])).toEqual(['Navigate']);
  expect(acting(['Discard', 500, 0], ['Discard hike', 512, gapMs])).toEqual(['Discard']);
});

test('a run of taps on one spot acts once', () => {
  expect(acting(['Delete', 500, 0], ['Confirm', 500, 250], ['Confirm', 500, 500])).toEqual(['Delete']);
});

test('quick taps on neighbouring controls all act', () => {
  expect(acting(['Lakes', 500, 0], ['Parks', 544, 120], ['Lakes', 500, 240])).toEqual([
    'Lakes',
    'Parks',
    'Lakes',
  ]);
});

test('a considered tap on the same spot acts', () => {
  expect(acting(['Start', 500, 0], ['Pause', 500, 450])).toEqual(['Start', 'Pause']);
});
