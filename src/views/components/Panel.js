import { StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { radii, spacing } from '../../assets/dimensions.js';

const Panel = ({ style, children }) => <View style={[styles.panel, style]}>{children}</View>;

const styles = StyleSheet.create({
  panel: {
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
});

export default Panel;
