import { StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';

/** A form control with its label above it, and its error or hint below. */
const Field = ({ label, hint, error, children }) => (
  <View style={styles.field}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    {children}
    {error ? (
      <AppText role="alert" variant="caption" color={colors.error}>
        {error}
      </AppText>
    ) : null}
    {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
});

export default Field;
