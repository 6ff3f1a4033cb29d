import { useCancelInvite, useMembers, useResendInvite } from '../queries/memberQueries.js';
import { showErrorBanner, showSuccessBanner } from './banners.js';
import ActionCard from './components/ActionCard.js';
import AppText from './components/AppText.js';
import ErrorNotice from './components/ErrorNotice.js';
import MissingItem from './components/MissingItem.js';
import MutationStatus from './components/MutationStatus.js';
import Panel from './components/Panel.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import { useConfirm } from './hooks/useConfirm.js';
import { ROLE_LABELS } from './text/memberText.js';

const MAIL_ERROR = { reason: 'mailFailed' };

const Invite = ({ navigation, route }) => {
  const { membershipId } = route.params;
  const confirmAction = useConfirm();
  const resendInvite = useResendInvite();
  const cancelInvite = useCancelInvite();
  const invite = useMembers().data?.find(
    ({ id, status }) => id === membershipId && status === 'invited',
  );
  if (!invite) {
    return <MissingItem title="Invite" />;
  }

  const handleResend = () =>
    resendInvite.submit({ membershipId }, ({ isMailSent }) =>
      isMailSent ? showSuccessBanner('Invite sent again') : showErrorBanner('Not sent', MAIL_ERROR),
    );

  const handleCancel = () =>
    confirmAction(
      {
        title: 'Cancel this invite?',
        message: `${invite.email} will no longer be able to join.`,
        confirmLabel: 'Cancel invite',
        cancelLabel: 'Keep it',
      },
      () =>
        cancelInvite.submit({ membershipId }, () => {
          showSuccessBanner('Invite canceled');
          navigation.goBack();
        }),
    );

  return (
    <Screen title="Invite" subtitle={ROLE_LABELS[invite.role]}>
      <MutationStatus mutations={[resendInvite, cancelInvite]} />
      <ScrollContent>
        <Panel>
          <AppText variant="label">{invite.email}</AppText>
          <AppText variant="caption">
            They see the invite when they sign in to Yardkey with this address. You can give them
            access once they accept.
          </AppText>
        </Panel>
        <ErrorNotice error={invite.isMailSent ? null : MAIL_ERROR} />
        <ActionCard
          label="Resend email"
          icon="email-fast"
          isBusy={resendInvite.isPending}
          onPress={handleResend}
        />
        <ActionCard
          label="Cancel invite"
          icon="email-remove"
          isDestructive
          isBusy={cancelInvite.isPending}
          onPress={handleCancel}
        />
      </ScrollContent>
    </Screen>
  );
};

export default Invite;
