import { StyleSheet, TextInput } from 'react-native';

import { colors } from '../../assets/colors.js';
import { controlStyles } from './controlStyles.js';
import Field from './Field.js';

const TextField = ({ label, hint, error, onChange, ...inputProps }) => (
  <Field label={label} hint={hint} error={error}>
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={colors.placeholder}
      style={[
        controlStyles.box,
        controlStyles.inputText,
        inputProps.multiline && styles.multiline,
        error && controlStyles.invalid,
      ]}
      {...inputProps}
    />
  </Field>
);

const styles = StyleSheet.create({
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
});

export default TextField;
