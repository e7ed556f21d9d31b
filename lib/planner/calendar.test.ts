import { daysOfMonth, describeDay } from './calendar';

test('a day is named as people say it', () => {
  const days = ['2027-12-29', '2027-12-30', '2027-12-31', '2028-01-01'];
  expect(days.map((day) => describeDay(day, '2027-12-29'))).toEqual([
    'Today',
    'Tomorrow',
    'Dec 31',
    'Jan 1, 2028',
  ]);
});

test('the month after January 31 is February, leap day included', () => {
  const days = daysOfMonth('2028-01-31', 1);
  expect([days.length, days[0], days.at(-1)]).toEqual([29, '2028-02-01', '2028-02-29']);
});
