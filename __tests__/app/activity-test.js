import { screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { MINUTE_MS } from '../../functions/domain/limits.js';
import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization, createPosition } from '../../mocks/app/scenario.js';
import {
  findText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../mocks/app/interactions.js';

let yard;
let ana;

beforeEach(async () => {
  yard = await createOrganization();
  ana = await yard.addWorker('Ana');
});

const recordShift = async (worker, start, end) => {
  yard.setSiteTime(start);
  await worker.unlock(yard.gate.id, { position: createPosition(40) });
  yard.setSiteTime(end);
  await worker.lock(yard.gate.id);
};

const recordTwoShifts = async () => {
  await recordShift(ana, '2027-01-12T14:00', '2027-01-12T23:30');
  await recordShift(await yard.addWorker('Zoë'), '2027-01-13T00:30', '2027-01-13T06:00');
};

const openActivity = async (person = yard.manager) => {
  const phone = await signInOnPhone(yard, person);
  await openTab('Activity');
  return phone;
};

const waitForRowTitles = expectedTitles =>
  waitFor(() =>
    expect(screen.getAllByText(/^\S+ (un)?locked$/).map(title => title.props.children)).toEqual(
      expectedTitles,
    ),
  );

test('an empty log says "No activity yet"', async () => {
  await openActivity();

  expect(await findText('No activity yet')).toBeVisible();
});

test('a worker sees only their own events', async () => {
  await recordTwoShifts();

  await openActivity(ana);

  await waitForRowTitles(['Ana locked', 'Ana unlocked']);
});

test('the log is filtered by person', async () => {
  await recordTwoShifts();
  await openActivity();

  await pressButton('Filter');
  await pressButton('Person');
  await pressControl('radio', 'Zoë');
  await pressButton('Apply');

  await waitForRowTitles(['Zoë locked', 'Zoë unlocked']);
});

test("the log is filtered by the site's day", async () => {
  await recordTwoShifts();
  await openActivity();

  await pressButton('Filter');
  await pickDateTime('To', '2027-01-12');
  await pressButton('Apply');

  await waitForRowTitles(['Ana locked', 'Ana unlocked']);
});

test("an event's screen shows its distance and the lock's confirmation", async () => {
  await recordTwoShifts();
  await openActivity();

  await pressButton('Ana unlocked');

  expect(await findText(/^40 m from the site center/)).toBeVisible();
  expect(screen.getByText('Yes, entry 1 in its log')).toBeVisible();
});

test('earlier events load page by page', async () => {
  await ana.unlock(yard.gate.id);
  yard.clock.advanceTime(MINUTE_MS);
  const denial = {
    type: 'attempt',
    lockId: yard.gate.id,
    action: 'unlock',
    outcome: 'denied',
    at: yard.clock.getNow(),
  };
  await ana.callFunction('uploadEvents', {
    items: Array.from({ length: 30 }, () => ({ ...denial, id: createUuid() })),
  });
  await openActivity();

  await pressButton('Show earlier');

  // The list renders only its first rows, so the test reads its data.
  const getLastEvent = () =>
    screen.UNSAFE_getAllByType(SectionList).at(-1).props.sections[0].data.at(-1);
  await waitFor(() => expect(getLastEvent().action).toBe('unlock'));
});

test('the log loads by itself when the signal returns', async () => {
  await recordTwoShifts();
  const phone = await signInOnPhone(yard, yard.manager);
  phone.setState({ networkMode: 'airplane' });
  await openTab('Activity');
  await findText('No signal');

  phone.setState({ networkMode: 'online' });

  expect(await findText('Ana unlocked')).toBeVisible();
});

describe('responsibility history', () => {
  let phone;

  beforeEach(async () => {
    await recordTwoShifts();
    yard.setSiteTime('2027-01-18T09:00');
    phone = await signInOnPhone(yard, yard.manager);
    await pressButton('Main Gate');
    await pressButton('Who had it');
  });

  test('names who held the lock last Tuesday at 15:00', async () => {
    await pickDateTime('Who had it at', '2027-01-12 15:00');

    expect(await findText('Ana was responsible at 3:00 PM.')).toBeVisible();
  });

  test('says when nobody held the lock', async () => {
    await pickDateTime('Who had it at', '2027-01-12 13:00');

    expect(await findText('The log shows it locked at 1:00 PM.')).toBeVisible();
  });

  test("leads to an export of that day's events", async () => {
    await pickDateTime('Who had it at', '2027-01-12 15:00');
    await pressButton("See that day's log");

    await pressButton('Export as CSV');

    await waitFor(() => expect(phone.getState().sharedItems).toHaveLength(1));
    const [{ fileName, text }] = phone.getState().sharedItems;
    expect(fileName).toBe('yardkey-activity_2027-01-12.csv');
    expect(text.trim().split('\n').slice(1)).toEqual([
      expect.stringContaining('Ana'),
      expect.stringContaining('Ana'),
    ]);
  });
});
