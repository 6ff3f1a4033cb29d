import EmptyState from './EmptyState.js';
import Screen from './Screen.js';

/** Replaces a detail screen whose subject is no longer available to the user. */
const MissingItem = ({ title }) => (
  <Screen title={title}>
    <EmptyState
      icon="help-circle-outline"
      title="No longer available"
      message="It was removed, or your access to it has ended."
    />
  </Screen>
);

export default MissingItem;
