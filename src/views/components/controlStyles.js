import { StyleSheet } from 'react-native';

import { colors } from '../../assets/colors.js';
import { fontSizes, MIN_TARGET_SIZE, radii, spacing } from '../../assets/dimensions.js';

const controlStyles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: spacing.small,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  inputText: { color: colors.text, fontSize: fontSizes.label },
});

export { controlStyles };
