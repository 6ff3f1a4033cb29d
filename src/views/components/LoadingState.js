import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';

const LoadingState = ({ message = 'Loading…' }) => (
  <View style={styles.container}>
    <ActivityIndicator size="large" color={colors.primary} />
    <AppText variant="caption" isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.small, padding: spacing.large },
});

export default LoadingState;
