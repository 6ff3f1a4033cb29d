import partition from 'lodash-es/partition.js';

import { useRequestTransfer, useTransferRecipients } from '../queries/transferQueries.js';
import EmptyState from './components/EmptyState.js';
import ListRow from './components/ListRow.js';
import LoadingState from './components/LoadingState.js';
import MutationStatus from './components/MutationStatus.js';
import QueryState from './components/QueryState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useRequestId } from './hooks/useRequestId.js';
import { ROLE_ICONS, ROLE_LABELS } from './text/memberText.js';

const AddTransfer = ({ lock, navigation }) => {
  const confirmAction = useConfirm();
  const getRequestId = useRequestId();
  const recipients = useTransferRecipients(lock.id);
  const requestTransfer = useRequestTransfer();
  const [activeRecipients, otherRecipients] = partition(recipients.data, 'isActiveToday');

  const handleSelect = ({ userId, displayName }) => {
    const input = { lockId: lock.id, toUserId: userId };
    confirmAction(
      {
        title: `Ask ${displayName} to take over?`,
        message: 'They have 15 minutes to accept, on site. You stay responsible until they do.',
        confirmLabel: 'Send request',
        isDestructive: false,
      },
      () =>
        requestTransfer.submit({ ...input, transferId: getRequestId(input) }, navigation.goBack),
    );
  };

  const renderRecipient = ({ item }) => (
    <ListRow
      icon={ROLE_ICONS[item.role]}
      title={item.displayName}
      subtitle={ROLE_LABELS[item.role]}
      onPress={() => handleSelect(item)}
    />
  );

  return (
    <Screen title="Transfer To" subtitle={lock.name}>
      <MutationStatus mutations={[requestTransfer]} />
      {requestTransfer.isPending ? (
        <LoadingState message="Sending the request…" />
      ) : (
        <QueryState queries={[recipients]}>
          <RowList
            sections={[
              { key: 'active', title: 'On this site today', data: activeRecipients },
              { key: 'other', title: 'Can open this lock', data: otherRecipients },
            ]}
            keyExtractor={recipient => recipient.userId}
            renderItem={renderRecipient}
            onRefresh={recipients.refetch}
            empty={
              <EmptyState
                icon="account-off"
                title="No one can take over"
                message="Nobody else may open this lock right now. Lock it before you leave."
              />
            }
          />
        </QueryState>
      )}
    </Screen>
  );
};

export default AddTransfer;
