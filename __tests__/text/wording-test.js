import { REFUSAL_REASONS } from '../../functions/domain/reasons.js';
import { getErrorMessage } from '../../src/views/text/errorMessages.js';
import { describeSchedule } from '../../src/views/text/scheduleText.js';
import { formatRelativeTime } from '../../src/views/text/timeText.js';

const TIME_ZONE = 'America/Chicago';

const normalizeSpaces = text => text.replace(/\s/g, ' ');

test('every refusal by the server has its own message', () => {
  const fallbackMessage = getErrorMessage({ reason: 'unlisted' });

  const reasonsWithoutMessage = Object.keys(REFUSAL_REASONS).filter(
    reason => getErrorMessage({ reason }) === fallbackMessage,
  );

  expect(reasonsWithoutMessage).toEqual([]);
});

test.each([
  [[1, 3, 5], '07:00', '17:00', 'Mon, Wed, Fri, 7:00 AM to 5:00 PM'],
  [[0, 1, 2, 3, 4, 5, 6], '07:00', '12:30', 'Every day, 7:00 AM to 12:30 PM'],
  [[6], '22:00', '06:00', 'Sat 10:00 PM to Sun 6:00 AM'],
  [[1, 2, 3], '18:00', '00:00', 'Mon to Wed, 6:00 PM to 12:00 AM the next day'],
])('weekdays %j from %s to %s read "%s"', (weekdays, startTime, endTime, expectedText) => {
  const text = describeSchedule({ type: 'recurring', weekdays, startTime, endTime });

  expect(normalizeSpaces(text)).toBe(expectedText);
});

test.each([
  ['2027-01-13T05:30Z', '11:30 PM'],
  ['2027-01-13T06:30Z', 'Wed 12:30 AM'],
  ['2027-01-19T14:00Z', 'Jan 19, 8:00 AM'],
])('on Tuesday morning at the site, %s reads "%s"', (time, expectedText) => {
  const text = formatRelativeTime(Date.parse(time), TIME_ZONE, Date.parse('2027-01-12T14:00Z'));

  expect(normalizeSpaces(text)).toBe(expectedText);
});
