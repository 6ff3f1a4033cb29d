import xor from 'lodash-es/xor.js';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';
import Chip from './Chip.js';
import Field from './Field.js';

const WeekdaysField = ({ value, onChange, ...fieldProps }) => (
  <Field {...fieldProps}>
    <View style={styles.days}>
      {moment.weekdays().map((name, weekday) => (
        <Chip
          key={name}
          role="checkbox"
          aria-label={name}
          label={name[0]}
          isChecked={value.includes(weekday)}
          onPress={() => onChange(xor(value, [weekday]).sort())}
          style={styles.day}
        />
      ))}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  // Seven targets of 44 dp need more width than the panel's padding leaves.
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginHorizontal: -spacing.small },
  day: { minWidth: 44, paddingHorizontal: 0 },
});

export default WeekdaysField;
