import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy.js';

import { hasScheduleEnded } from '../../../functions/domain/schedule.js';
import { useCodes } from '../../queries/codeQueries.js';
import { usePermissions } from '../../queries/permissionQueries.js';
import { summarizeCodes } from '../text/codeText.js';
import { formatCount } from '../text/phrases.js';
import ActionCard from './ActionCard.js';

const LockManagementMenu = ({ lockId, now }) => {
  const navigation = useNavigation();
  const permissions = usePermissions({ lockId }).data;
  const codes = useCodes(lockId).data;
  const currentPermissions = permissions?.filter(permission => !hasScheduleEnded(permission, now));
  const personCount = uniqBy(currentPermissions, 'userId').length;

  return (
    <>
      <ActionCard
        label="Permissions"
        detail={permissions ? formatCount(personCount, 'person', 'people') : 'Who may open it'}
        icon="account-key"
        onPress={() => navigation.navigate('permissions', { lockId })}
      />
      <ActionCard
        label="Codes"
        detail={codes ? summarizeCodes(codes) : 'For the keypad'}
        icon="dialpad"
        onPress={() => navigation.navigate('codes', { lockId })}
      />
      <ActionCard
        label="Log"
        icon="history"
        onPress={() => navigation.navigate('filteredEvents', { filters: { lockId } })}
      />
      <ActionCard
        label="Who had it"
        detail="Responsibility history"
        icon="account-search"
        onPress={() => navigation.navigate('holderPeriods', { lockId })}
      />
    </>
  );
};

export default LockManagementMenu;
