import { sortActiveFirst } from './projectOrder';

const NOW_MS = Date.parse('2027-08-12T23:30:00+09:00');
const UPCOMING = { startDate: '2027-08-13', endDate: '2027-08-20', progressPercent: '0.0' };

test.each([
  ['starts today', '2027-08-12', '2027-08-16'],
  ['ends today', '2027-08-09', '2027-08-12'],
])('a project that %s precedes an upcoming one', (_, startDate, endDate) => {
  const project = { startDate, endDate, progressPercent: '38.2' };

  expect(sortActiveFirst([UPCOMING, project], NOW_MS)).toEqual([project, UPCOMING]);
});

test.each([
  ['is complete', '2027-08-16', '100.0'],
  ['ended yesterday', '2027-08-11', '99.9'],
])('a project that %s keeps its index', (_, endDate, progressPercent) => {
  const project = { startDate: '2027-08-09', endDate, progressPercent };

  expect(sortActiveFirst([UPCOMING, project], NOW_MS)).toEqual([UPCOMING, project]);
});
