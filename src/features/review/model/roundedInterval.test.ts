import { roundedInterval } from './roundedInterval';

test.each([
  [10 / 1440, 10, 'minutes'],
  [59.7 / 1440, 1, 'hours'],
  [0.999, 1, 'days'],
  [1.3, 1.3, 'days'],
  [37.5, 38, 'days'],
  [122, 4, 'months'],
  [360, 1, 'years'],
  [3650, 10, 'years'],
])('%f days are shown as %f %s', (days, count, unit) => expect(roundedInterval(days)).toEqual({ count, unit }));
