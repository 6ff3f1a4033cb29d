import sortBy from 'lodash-es/sortBy.js';

import { getErrorMessage } from '../text/errorMessages.js';
import ListRow from './ListRow.js';
import RowList from './RowList.js';

// In the order shown: what needs the manager's attention comes first.
const ROWS_BY_STATUS = {
  invalid: { icon: 'alert-circle', tone: 'error', subtitle: 'Not an email address' },
  mailFailed: {
    icon: 'email-alert',
    tone: 'unlocked',
    subtitle: getErrorMessage({ reason: 'mailFailed' }),
  },
  invited: { icon: 'check', tone: 'locked', subtitle: 'Invite sent' },
  alreadyInvited: { icon: 'email', tone: 'neutral', subtitle: 'Already invited' },
  alreadyMember: { icon: 'account-check', tone: 'neutral', subtitle: 'Already on the team' },
};

const getStatusIndex = ({ status }) => Object.keys(ROWS_BY_STATUS).indexOf(status);

const InviteResults = ({ results }) => (
  <RowList
    sections={[{ key: 'results', data: sortBy(results, getStatusIndex) }]}
    keyExtractor={result => result.email}
    renderItem={({ item }) => <ListRow title={item.email} {...ROWS_BY_STATUS[item.status]} />}
  />
);

export default InviteResults;
