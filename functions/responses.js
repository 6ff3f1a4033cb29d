import omit from 'lodash-es/omit.js';
import pick from 'lodash-es/pick.js';

// What the app sees of each stored entity.

const presentSite = site =>
  pick(site, ['id', 'name', 'addressText', 'lat', 'lng', 'radiusM', 'timeZone', 'closingTime']);

const presentLock = lock =>
  pick(lock, [
    'id',
    'siteId',
    'serial',
    'name',
    'photoRequired',
    'state',
    'holderUserId',
    'holderName',
    'stateChangedAt',
    'stateSequenceNumber',
    'battery',
    'lastSeenAt',
    'nextLogSequenceNumber',
    'configVersion',
    'appliedConfigVersion',
    'retiredAt',
  ]);

const presentPermission = permission =>
  pick(permission, [
    'id',
    'userId',
    'lockIds',
    'type',
    'weekdays',
    'startTime',
    'endTime',
    'startsAt',
    'endsAt',
    'createdBy',
    'revokedAt',
  ]);

const presentCode = code =>
  pick(code, [
    'id',
    'lockId',
    'label',
    'type',
    'startsAt',
    'endsAt',
    'digitCount',
    'assignedUserId',
    'createdAt',
    'revokedAt',
  ]);

const presentTransfer = transfer =>
  pick(transfer, [
    'id',
    'lockId',
    'lockName',
    'fromUserId',
    'fromUserName',
    'toUserId',
    'toUserName',
    'status',
    'createdAt',
    'expiresAt',
  ]);

const presentMember = membership => ({
  ...pick(membership, ['id', 'userId', 'displayName', 'role', 'status']),
  email: membership.invitedEmail,
  isMailSent: membership.isMailSent ?? true,
});

const presentEvent = ({ getPhotoEndpoint }, { orgId, photoEvidenceId: evidenceId, ...event }) => {
  const getPhotoUrl = size =>
    evidenceId && `${getPhotoEndpoint()}?${new URLSearchParams({ orgId, evidenceId, size })}`;
  return {
    ...omit(event, ['siteDate', 'participantIds', 'holderOrder']),
    photoUrl: getPhotoUrl('full'),
    thumbnailUrl: getPhotoUrl('thumbnail'),
  };
};

export {
  presentCode,
  presentEvent,
  presentLock,
  presentMember,
  presentPermission,
  presentSite,
  presentTransfer,
};
