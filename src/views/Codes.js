import partition from 'lodash-es/partition.js';

import { useCodes, useRevokeCode } from '../queries/codeQueries.js';
import CodeRow from './components/CodeRow.js';
import EmptyState from './components/EmptyState.js';
import HeaderAction from './components/HeaderAction.js';
import MutationStatus from './components/MutationStatus.js';
import Notice from './components/Notice.js';
import QueryState from './components/QueryState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useLockConnection } from './hooks/useLockConnection.js';

const isUndelivered = code => code.status === 'pending' || code.status === 'revokePending';

const isPast = code => code.status === 'revoked' || code.status === 'expired';

const Codes = ({ lock, site, navigation }) => {
  const confirmAction = useConfirm();
  const codes = useCodes(lock.id);
  const revokeCode = useRevokeCode();
  // A manager who is standing at the lock delivers each change right away.
  useLockConnection(lock.id);
  const [pastCodes, currentCodes] = partition(codes.data, isPast);
  const addAction = {
    label: 'New code',
    icon: 'plus',
    onPress: () => navigation.navigate('addCode', { lockId: lock.id }),
  };

  const handleRevoke = code =>
    confirmAction(
      {
        title: `Revoke ${code.label}?`,
        message: "The code keeps opening the lock until a team member's phone connects to it.",
        confirmLabel: 'Revoke code',
      },
      () => revokeCode.submit({ codeId: code.id }),
    );

  const renderCode = ({ item }) => (
    <CodeRow
      code={item}
      timeZone={site.timeZone}
      isRevoking={revokeCode.isPending && revokeCode.input.codeId === item.id}
      onRevoke={() => handleRevoke(item)}
    />
  );

  return (
    <Screen title="Codes" subtitle={lock.name} action={<HeaderAction {...addAction} />}>
      <MutationStatus mutations={[revokeCode]} />
      {currentCodes.some(isUndelivered) && (
        <Notice
          icon="bluetooth-transfer"
          tone="unlocked"
          message="Changes reach the lock when a team member next uses Yardkey beside it."
          isStrip
        />
      )}
      <QueryState queries={[codes]}>
        <RowList
          sections={[
            { key: 'current', title: 'Current', data: currentCodes },
            { key: 'past', title: 'Past', data: pastCodes },
          ]}
          renderItem={renderCode}
          onRefresh={codes.refetch}
          empty={
            <EmptyState
              icon="dialpad"
              title="No codes yet"
              message="A code opens this lock on its keypad, without a phone."
              action={addAction}
            />
          }
        />
      </QueryState>
    </Screen>
  );
};

export default Codes;
