import countBy from 'lodash-es/countBy.js';

const getEventEffect = ({ action, accessMethod, photoUrl, reason, result }) => {
  if (result === 'failed') {
    return action === 'denied' ? 'denial' : 'failedCommand';
  }
  if (action === 'lock') {
    return accessMethod === 'manual' ? 'closingByHand' : 'appLock';
  }
  if (action === 'unlock' && accessMethod === 'keypad') {
    return 'keypadUnlock';
  }
  if (action === 'unlock') {
    return reason ?? (photoUrl ? 'unlockWithPhoto' : 'unlockWithoutPhoto');
  }
  return reason === 'withdrawn' ? 'transferWithdrawn' : action;
};

const listEffects = ({ effects, locks }) => [
  ...effects,
  ...locks
    .flatMap(({ events }) => events)
    .flatMap(event => [getEventEffect(event), ...event.auditFlags]),
];

/** Counts by name the events, audit flags, faults and expected errors in `outcomes`. */
const countEffects = outcomes => countBy(outcomes.flatMap(listEffects));

export { countEffects };
