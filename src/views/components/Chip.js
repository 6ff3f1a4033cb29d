import { StyleSheet } from 'react-native';

import { colors } from '../../assets/colors.js';
import AppText from './AppText.js';
import { controlStyles } from './controlStyles.js';
import Touchable from './Touchable.js';

const Chip = ({ label, isChecked, style, ...pressableProps }) => (
  <Touchable
    aria-checked={isChecked}
    style={[controlStyles.box, isChecked && styles.checked, style]}
    {...pressableProps}>
    <AppText variant="label" color={isChecked && colors.onPrimary} isCentered>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default Chip;
