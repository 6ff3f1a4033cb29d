import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../assets/colors.js';
import { MAIN_ACTION_HEIGHT, MIN_TARGET_SIZE, radii, spacing } from '../../assets/dimensions.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  solid: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.primary },
  destructive: {
    color: colors.onPrimary,
    backgroundColor: colors.error,
    borderColor: colors.error,
  },
  neutral: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.secondaryText,
  },
};

const Button = ({
  label,
  icon,
  variant = 'solid',
  isMain,
  isBusy,
  isDisabled,
  onPress,
  Pressable,
}) => {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      Pressable={Pressable}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, isMain && styles.main, isDisabled && styles.disabled]}>
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isMain ? 30 : 22} />}
      <AppText variant={isMain ? 'title' : 'label'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  main: { minHeight: MAIN_ACTION_HEIGHT, borderRadius: radii.card },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});

export default Button;
