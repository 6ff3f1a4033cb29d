import countBy from 'lodash-es/countBy.js';

import { joinDetails } from './phrases.js';

const CODE_STATUSES = {
  pending: { label: 'Not on the lock yet', icon: 'clock-outline', tone: 'unlocked', isLive: true },
  active: { label: 'Active', icon: 'dialpad', tone: 'locked', isLive: true },
  expired: { label: 'Expired', icon: 'calendar-remove', tone: 'neutral', isLive: false },
  revokePending: {
    label: 'Revoked',
    warning: 'Still opens the lock until a phone connects',
    icon: 'alert',
    tone: 'error',
    isLive: false,
  },
  revoked: { label: 'Revoked', icon: 'cancel', tone: 'neutral', isLive: false },
};

const summarizeCodes = codes => {
  const { active, pending, revokePending } = countBy(codes, 'status');
  return (
    joinDetails([
      active && `${active} active`,
      pending && `${pending} not on the lock yet`,
      revokePending && `${revokePending} revoked but still on the lock`,
    ]) || 'None active'
  );
};

export { CODE_STATUSES, summarizeCodes };
