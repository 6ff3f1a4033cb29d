import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';

const CardStack = ({ children }) => <View style={styles.stack}>{children}</View>;

const styles = StyleSheet.create({
  stack: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});

export default CardStack;
