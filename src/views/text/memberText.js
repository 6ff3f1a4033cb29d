import { summarizeNames } from './phrases.js';

const ROLE_LABELS = { worker: 'Worker', visitor: 'Visitor', manager: 'Manager' };

const ROLE_ICONS = { worker: 'account-hard-hat', visitor: 'account-clock', manager: 'account-tie' };

const ROLE_DESCRIPTIONS = {
  worker: 'Opens the locks you allow and sees their own activity.',
  visitor: 'A subcontractor or guest with temporary or code-only access.',
  manager: 'Opens every lock, manages the team and sees all activity.',
};

const buildRoleQuestion = (member, role) => ({
  title: `Make ${member.displayName} a ${ROLE_LABELS[role].toLowerCase()}?`,
  message: ROLE_DESCRIPTIONS[role],
  confirmLabel: 'Change role',
  isDestructive: false,
});

const buildRemovalQuestion = (member, heldLocks) => {
  const heldLockNames = summarizeNames(heldLocks.map(lock => lock.name));
  const holderWarning = heldLockNames && ` They are still responsible for ${heldLockNames}.`;
  return {
    title: `Remove ${member.displayName}?`,
    message: `Their permissions and codes are revoked. Their history stays.${holderWarning}`,
    confirmLabel: 'Remove',
  };
};

export { buildRemovalQuestion, buildRoleQuestion, ROLE_DESCRIPTIONS, ROLE_ICONS, ROLE_LABELS };
