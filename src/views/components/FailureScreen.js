import { StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import EmptyState from './EmptyState.js';
import Header from './Header.js';

const FailureScreen = ({ onRetry }) => (
  <View style={styles.screen}>
    <Header title="Yardkey" />
    <EmptyState
      icon="alert-circle"
      tone="error"
      title="Something went wrong"
      message="Your unsent events are still saved on this phone."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

export default FailureScreen;
