import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Button from './Button.js';
import RoundIcon from './RoundIcon.js';

/** `action` is the props of a Button. */
const EmptyState = ({ icon, tone, title, message, action }) => (
  <View style={styles.container}>
    <RoundIcon icon={icon} tone={tone} size={88} />
    <AppText variant="title" isCentered>
      {title}
    </AppText>
    {message ? (
      <AppText variant="caption" isCentered style={styles.message}>
        {message}
      </AppText>
    ) : null}
    {action && <Button {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  message: { marginBottom: spacing.small },
});

export default EmptyState;
