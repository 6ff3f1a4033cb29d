import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';

const LEAVE_QUESTION = {
  title: 'Leave without sending?',
  message: "Your change hasn't been confirmed, and Yardkey stops trying if you leave.",
  confirmLabel: 'Leave',
  cancelLabel: 'Keep trying',
};

/** Shows that one of `mutations` is still being retried, or why it was refused. */
const MutationStatus = ({ mutations, isStrip = true }) => {
  const delayedMutation = mutations.find(mutation => mutation.isDelayed);
  useUnsavedChangesGuard(Boolean(delayedMutation), LEAVE_QUESTION);
  if (delayedMutation) {
    return (
      <Notice
        icon="cloud-upload"
        tone="unlocked"
        message="Not sent yet. Yardkey keeps trying while this screen is open."
        action={{ label: 'Stop trying', onPress: delayedMutation.cancel }}
        isStrip={isStrip}
      />
    );
  }
  return <ErrorNotice error={mutations.find(({ error }) => error)?.error} isStrip={isStrip} />;
};

export default MutationStatus;
