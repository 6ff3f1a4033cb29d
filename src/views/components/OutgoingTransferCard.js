import { useWithdrawTransfer } from '../../queries/transferQueries.js';
import AppText from './AppText.js';
import Button from './Button.js';
import MutationStatus from './MutationStatus.js';
import Panel from './Panel.js';

const OutgoingTransferCard = ({ transfer, timeLeft }) => {
  const withdrawTransfer = useWithdrawTransfer();
  return (
    <Panel>
      <AppText variant="label">Waiting for {transfer.toUserName}</AppText>
      <AppText variant="caption">
        You stay responsible for {transfer.lockName} until they accept. {timeLeft}.
      </AppText>
      <MutationStatus mutations={[withdrawTransfer]} isStrip={false} />
      <Button
        label="Withdraw request"
        variant="outline"
        isBusy={withdrawTransfer.isPending}
        onPress={() => withdrawTransfer.submit({ transferId: transfer.id })}
      />
    </Panel>
  );
};

export default OutgoingTransferCard;
