import { useAnswerInvite } from '../../queries/accountQueries.js';
import { useConfirm } from '../hooks/useConfirm.js';
import { ROLE_LABELS } from '../text/memberText.js';
import AppText from './AppText.js';
import Button from './Button.js';
import WrappingRow from './WrappingRow.js';
import MutationStatus from './MutationStatus.js';
import Panel from './Panel.js';

const InviteCard = ({ invite }) => {
  const confirmAction = useConfirm();
  const answerInvite = useAnswerInvite();
  const { orgId, organizationName, invitedByName, role } = invite;
  const pendingChoice = answerInvite.isPending ? answerInvite.input.isAccepted : null;

  const handleDecline = () =>
    confirmAction(
      {
        title: 'Decline this invite?',
        message: `To join ${organizationName} later, you'll need a new one.`,
        confirmLabel: 'Decline invite',
      },
      () => answerInvite.submit({ orgId, isAccepted: false }),
    );

  return (
    <Panel>
      <AppText variant="title">Join {organizationName}?</AppText>
      <AppText variant="caption">
        {invitedByName} invited you as a {ROLE_LABELS[role].toLowerCase()}.
      </AppText>
      <MutationStatus mutations={[answerInvite]} isStrip={false} />
      <WrappingRow>
        <Button
          label="Accept"
          isBusy={pendingChoice === true}
          onPress={() => answerInvite.submit({ orgId, isAccepted: true })}
        />
        <Button
          label="Decline"
          variant="outline"
          isBusy={pendingChoice === false}
          onPress={handleDecline}
        />
      </WrappingRow>
    </Panel>
  );
};

export default InviteCard;
