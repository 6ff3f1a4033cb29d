import { getActionLabel, getReasonLabel } from '../../functions/domain/eventLabels.js';

test('a failed unlock does not read as an unlock', () => {
  expect(getActionLabel({ action: 'unlock', result: 'failed', accessMethod: 'app' })).toBe(
    'Unlock failed',
  );
});

test('closing the shackle reads as closed by hand', () => {
  expect(getActionLabel({ action: 'lock', result: 'success', accessMethod: 'manual' })).toBe(
    'Closed by hand',
  );
});

test.each(['addedInLaterVersion', 'constructor'])('the unknown reason %s is not shown', reason => {
  expect(getReasonLabel(reason)).toBe('other reason');
});
