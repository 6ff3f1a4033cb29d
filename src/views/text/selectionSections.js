import { ROLE_ICONS, ROLE_LABELS } from './memberText.js';
import { joinDetails } from './phrases.js';

// Each function builds the `sections` of a SelectField.

const buildMemberSections = members => [
  {
    key: 'members',
    data: members.map(member => ({
      id: member.userId,
      title: member.displayName,
      subtitle: joinDetails([ROLE_LABELS[member.role], member.email]),
      icon: ROLE_ICONS[member.role],
    })),
  },
];

const buildSiteSections = sites => [
  {
    key: 'sites',
    data: sites.map(site => ({
      id: site.id,
      title: site.name,
      subtitle: site.addressText,
      icon: 'map-marker',
    })),
  },
];

const buildLockSections = sitesWithLocks =>
  sitesWithLocks.map(site => ({
    key: site.id,
    title: site.name,
    selectAllLabel: 'All on this site',
    data: site.locks.map(lock => ({ id: lock.id, title: lock.name, icon: 'lock' })),
  }));

/** Puts an option with the id null, which stands for no filter, before `sections`. */
const prependAnyOption = (title, sections) => [
  { key: 'any', data: [{ id: null, title, icon: 'asterisk' }] },
  ...sections,
];

export { buildLockSections, buildMemberSections, buildSiteSections, prependAnyOption };
