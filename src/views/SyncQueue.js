import upperFirst from 'lodash-es/upperFirst.js';
import { useDispatch, useSelector } from 'react-redux';

import {
  deleteQueueItems,
  isAttempt,
  isRejected,
  isWaiting,
} from '../redux/actions/queueActions.js';
import { retryQueue } from '../redux/actions/uploadActions.js';
import { selectOrgId, selectUserId } from '../redux/selectors/sessionSelectors.js';
import AppText from './components/AppText.js';
import Button from './components/Button.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import ErrorNotice from './components/ErrorNotice.js';
import IconButton from './components/IconButton.js';
import ListRow from './components/ListRow.js';
import LoadingState from './components/LoadingState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useQueueItems } from './hooks/useQueueItems.js';
import { useTask } from './hooks/useTask.js';
import { formatCount, joinDetails } from './text/phrases.js';
import { describeQueueCounts, describeQueueItem, describeRejection } from './text/syncText.js';
import { formatAge } from './text/timeText.js';

const REMOVE_QUESTION = {
  title: 'Remove this entry?',
  message: 'It is deleted from this phone, along with its photo.',
  confirmLabel: 'Remove',
};

const SyncQueue = () => {
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const now = useCurrentTime();
  const userId = useSelector(selectUserId);
  const hasOrganization = useSelector(selectOrgId) !== null;
  const subtitle = useSelector(state => describeQueueCounts(state.queue));
  const loadedItems = useQueueItems();
  const retry = useTask(() => dispatch(retryQueue()));
  const removal = useTask(item => dispatch(deleteQueueItems(userId, [item])));

  const items = loadedItems ?? [];
  const hasRetryableItems = items.some(item => item.stage !== 'refused');
  const waitingAttempts = items.filter(isWaiting).filter(isAttempt);
  const relayedCount = items
    .filter(isWaiting)
    .filter(item => item.payload.type === 'record').length;

  const renderWaitingItem = ({ item }) => (
    <ListRow
      icon={item.stage === 'photo' ? 'camera' : 'cloud-upload'}
      tone="unlocked"
      title={describeQueueItem(item)}
      subtitle={joinDetails([
        upperFirst(formatAge(item.payload.at, now)),
        item.payload.hasPhoto && (item.stage === 'photo' ? 'only the photo is left' : 'with photo'),
      ])}
    />
  );

  const renderRejectedItem = ({ item }) => (
    <ListRow
      icon="cancel"
      tone="error"
      title={describeQueueItem(item)}
      subtitle={describeRejection(item)}>
      <IconButton
        label="Remove entry"
        icon="delete"
        onPress={() => confirmAction(REMOVE_QUESTION, () => removal.run(item))}
      />
    </ListRow>
  );

  const footer = (
    <>
      <ErrorNotice error={retry.error ?? removal.error} />
      {relayedCount > 0 && (
        <AppText variant="caption" isCentered>
          This phone is also carrying {formatCount(relayedCount, 'entry', 'entries')} from lock
          logs.
        </AppText>
      )}
      <Button label="Retry now" icon="sync" isMain isBusy={retry.isRunning} onPress={retry.run} />
    </>
  );

  const emptyState = (
    <EmptyState
      icon="cloud-check"
      tone="locked"
      title="All synced"
      message="Anything you do without a signal waits here and is sent by itself."
    />
  );

  return (
    <Screen title="Sync" subtitle={subtitle} footer={hasRetryableItems && footer}>
      {hasOrganization && <ConnectionNotice />}
      <RowList
        sections={[
          {
            key: 'rejected',
            title: 'Not accepted',
            data: items.filter(isRejected),
            renderItem: renderRejectedItem,
          },
          {
            key: 'waiting',
            title: 'Waiting',
            data: waitingAttempts,
            renderItem: renderWaitingItem,
          },
        ]}
        keyExtractor={item => String(item.index)}
        empty={loadedItems ? emptyState : <LoadingState />}
      />
    </Screen>
  );
};

export default SyncQueue;
