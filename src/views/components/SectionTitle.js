import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';

const SectionTitle = ({ title, children }) => (
  <View style={styles.row}>
    <AppText role="heading" variant="caption" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    minHeight: 42,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  title: { flexShrink: 1, fontWeight: 'bold' },
});

export default SectionTitle;
