import { getNextClosingTime } from '../../functions/domain/closingTime.js';

const site = { closingTime: '17:00', timeZone: 'America/Chicago' };

test.each([
  ['later the same day', '2027-01-12T08:00-06:00', '2027-01-12T17:00-06:00'],
  ['the next day once it has come', '2027-01-12T17:00-06:00', '2027-01-13T17:00-06:00'],
  ['on the wall clock after it changes', '2027-03-13T23:30-06:00', '2027-03-14T17:00-05:00'],
])('the next closing time is %s', (_description, after, expectedTime) => {
  expect(getNextClosingTime(site, Date.parse(after))).toBe(Date.parse(expectedTime));
});

test('a site without a closing time never closes', () => {
  expect(getNextClosingTime({ ...site, closingTime: null }, 0)).toBeNull();
});
