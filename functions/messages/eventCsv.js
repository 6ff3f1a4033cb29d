import { stringify } from 'csv-stringify/sync';
import moment from 'moment-timezone';

import {
  getAccessMethodLabel,
  getActionLabel,
  getAuditFlagLabel,
  getReasonLabel,
} from '../domain/eventLabels.js';

// Excel reads this form as a date and time in every locale.
const TIME_FORMAT = 'YYYY-MM-DD HH:mm:ss';

const RESULT_LABELS = { success: 'Success', failed: 'Failed' };

const getPhotoLabel = ({ photoEvidenceId, isPhotoExpected }) => {
  if (photoEvidenceId) {
    return 'Yes';
  }
  return isPhotoExpected ? 'Missing' : '';
};

const COLUMNS = {
  'Site time': event => moment.tz(event.at, event.timeZone).format(TIME_FORMAT),
  'Time zone': event => event.timeZone,
  'UTC time': event => moment.utc(event.at).format(TIME_FORMAT),
  Site: event => event.siteName,
  Lock: event => event.lockName,
  Person: event => event.userName,
  Action: getActionLabel,
  Result: event => (event.accessMethod ? RESULT_LABELS[event.result] : ''),
  Reason: event => getReasonLabel(event.reason),
  'Other person': event => event.counterpartName,
  Method: event => getAccessMethodLabel(event.accessMethod),
  'Code label': event => event.codeLabel,
  Note: event => event.note,
  Flags: event => event.auditFlags.map(getAuditFlagLabel).join('; '),
  'Confirmed by lock': event => (event.sequenceNumber === null ? 'No' : 'Yes'),
  'Missing records': event => event.missingRecordCount,
  Photo: getPhotoLabel,
  Latitude: event => event.lat,
  Longitude: event => event.lng,
  'Distance from site (m)': event => event.distanceM,
  'Synced (UTC)': event => moment.utc(event.syncedAt).format(TIME_FORMAT),
};

/** The first chunk starts with the header and the byte order mark that tells Excel it is UTF-8. */
const formatEventCsv = (events, { isFirstChunk }) =>
  stringify(
    events.map(event => Object.values(COLUMNS).map(getCell => getCell(event))),
    {
      bom: isFirstChunk,
      header: isFirstChunk,
      columns: Object.keys(COLUMNS),
      record_delimiter: 'windows',
      escape_formulas: true,
      // Where Excel splits on semicolons, an unquoted one could start a cell with a formula.
      quoted_match: ';',
    },
  );

export { formatEventCsv };
