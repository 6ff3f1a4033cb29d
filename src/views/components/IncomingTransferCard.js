import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { answerTransfer } from '../../redux/actions/transferActions.js';
import { useTask } from '../hooks/useTask.js';
import AppText from './AppText.js';
import Button from './Button.js';
import WrappingRow from './WrappingRow.js';
import ErrorNotice from './ErrorNotice.js';
import Panel from './Panel.js';

const IncomingTransferCard = ({ transfer, timeLeft }) => {
  const dispatch = useDispatch();
  const [isAccepting, setIsAccepting] = useState(false);
  const response = useTask(isAccepted => {
    setIsAccepting(isAccepted);
    return dispatch(
      answerTransfer({ transferId: transfer.id, lockId: transfer.lockId, isAccepted }),
    );
  });

  return (
    <Panel>
      <AppText variant="label">Take over {transfer.lockName}?</AppText>
      <AppText variant="caption">
        {transfer.fromUserName} is handing it to you. {timeLeft}.
      </AppText>
      <ErrorNotice error={response.error} />
      <WrappingRow>
        <Button
          label="Accept"
          isBusy={response.isRunning && isAccepting}
          onPress={() => response.run(true)}
        />
        <Button
          label="Decline"
          variant="outline"
          isBusy={response.isRunning && !isAccepting}
          onPress={() => response.run(false)}
        />
      </WrappingRow>
    </Panel>
  );
};

export default IncomingTransferCard;
