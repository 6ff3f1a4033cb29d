import { getActionLabel, getReasonLabel } from '../../../functions/domain/eventLabels.js';
import { LOCK_STATES } from './lockText.js';
import { formatCount, joinDetails } from './phrases.js';

const TRANSFER_ICON_PROPS = { icon: 'swap-horizontal', tone: 'neutral' };

const describeCommand = ({ action, result, accessMethod, userName }) => {
  const { icon, tone } = LOCK_STATES[action === 'unlock' ? 'unlocked' : 'locked'];
  if (result === 'failed') {
    return { title: `${userName} couldn't ${action}`, icon: 'alert', tone: 'error' };
  }
  if (result === 'unconfirmed') {
    return { title: `${userName} tried to ${action}`, icon: 'help', tone: 'neutral' };
  }
  if (accessMethod === 'manual') {
    return { title: 'Closed by hand', icon, tone };
  }
  if (accessMethod === 'keypad') {
    return { title: `${userName ?? 'Someone'}'s code used`, icon: 'dialpad', tone };
  }
  return { title: `${userName} ${action === 'unlock' ? 'unlocked' : 'locked'}`, icon, tone };
};

/** The { title, icon, tone } of an event. Transfer titles name both people. */
const describeEvent = event => {
  const { userName, counterpartName } = event;
  switch (event.action) {
    case 'unlock':
    case 'lock':
      return describeCommand(event);
    case 'denied':
      return { title: `${userName} was denied`, icon: 'cancel', tone: 'error' };
    case 'transferRequested':
      return { ...TRANSFER_ICON_PROPS, title: `${userName} asked ${counterpartName} to take over` };
    case 'transferAccepted':
      return { ...TRANSFER_ICON_PROPS, title: `${userName} took over from ${counterpartName}` };
    case 'transferDeclined':
      return { ...TRANSFER_ICON_PROPS, title: `${userName} declined ${counterpartName}'s request` };
    case 'transferExpired':
      return {
        ...TRANSFER_ICON_PROPS,
        title: `${userName}'s request to ${counterpartName} expired`,
      };
    case 'transferCancelled':
      return {
        ...TRANSFER_ICON_PROPS,
        title: `${userName}'s request to ${counterpartName} was canceled`,
      };
    case 'holderReassigned':
      return { ...TRANSFER_ICON_PROPS, title: `${userName} made ${counterpartName} responsible` };
    case 'logGap':
      return {
        title: `${formatCount(event.missingRecordCount, 'record')} missing`,
        icon: 'timeline-alert',
        tone: 'error',
      };
    default:
      return { title: getActionLabel(event), icon: 'history', tone: 'neutral' };
  }
};

const isPhotoMissing = event => event.isPhotoExpected && !event.photoUrl && !event.localPhotoUri;

const summarizeEventDetails = event =>
  joinDetails([
    event.lockName,
    event.codeLabel,
    getReasonLabel(event.reason),
    event.auditFlags.length > 0 && 'flagged',
    isPhotoMissing(event) && 'photo missing',
    event.isWaiting && 'waiting to sync',
  ]);

export { describeEvent, isPhotoMissing, summarizeEventDetails };
