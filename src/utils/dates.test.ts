import { formatDateRange, formatRelativeTime } from './dates';

test.each([
  ['2027-03-10T12:00:30', 'just now'],
  ['2027-03-10T11:58:00', '2 min ago'],
  ['2027-03-10T09:00:00', '3h ago'],
  ['2027-03-05T10:00:00', '5d ago'],
  ['2027-01-07T12:00:00', '7 Jan 2027'],
])('at noon on 10 March, %s reads "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, '2027-03-10T12:00:00')).toBe(expected);
});

test.each([
  [{ start: '2024-03', current: true }, 'Mar 2024 – now'],
  [{ start: '2018', end: '2022' }, '2018 – 2022'],
  [{ end: '2024-02' }, 'until Feb 2024'],
  [{ start: '2020' }, 'from 2020'],
  [{}, ''],
])('the range %j reads "%s"', (range, expected) => {
  expect(formatDateRange(range)).toBe(expected);
});
