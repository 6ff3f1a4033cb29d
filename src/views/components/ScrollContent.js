import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../assets/dimensions.js';

const ScrollContent = ({ children }) => (
  <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: spacing.small, padding: spacing.medium },
});

export default ScrollContent;
