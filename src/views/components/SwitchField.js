import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { MIN_TARGET_SIZE, spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** The whole row toggles, because a bare switch is too small for a glove. */
const SwitchField = ({ label, hint, value, onChange }) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    onPress={() => onChange(!value)}
    style={styles.row}>
    <View style={styles.text}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption">{hint}</AppText>
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.placeholder, true: colors.primary }}
        thumbColor={colors.background}
      />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
});

export default SwitchField;
