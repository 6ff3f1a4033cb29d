import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';
import Chip from './Chip.js';
import Field from './Field.js';

/** One of a few values. `labelsByValue` lists them in order. */
const ChoiceField = ({ labelsByValue, value, onChange, ...fieldProps }) => {
  const choices = Object.entries(labelsByValue);
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" style={styles.choices}>
        {choices.map(([choice, label]) => (
          <Chip
            key={choice}
            role="radio"
            label={label}
            isChecked={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.choice, choices.length % 2 === 0 && styles.halfWidth]}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  choice: { flexGrow: 1 },
  halfWidth: { minWidth: '47%' },
});

export default ChoiceField;
