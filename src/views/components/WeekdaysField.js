import xor from 'lodash-es/xor.js';
import moment from 'moment';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../assets/dimensions.js';
import Chip from './Chip.js';
import Field from './Field.js';

// Seven targets of 44 dp fit on one row from this window width.
const MIN_SINGLE_ROW_WIDTH = 386;

const WeekdaysField = ({ value, onChange, ...fieldProps }) => {
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <Field {...fieldProps}>
      <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
        {moment.weekdays().map((name, weekday) => (
          <Chip
            key={name}
            role="checkbox"
            aria-label={name}
            label={name[0]}
            isChecked={value.includes(weekday)}
            onPress={() => onChange(xor(value, [weekday]).sort())}
            style={isSingleRow ? styles.narrowDay : styles.wideDay}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', gap: 3, marginHorizontal: -spacing.small },
  narrowDay: { flex: 1, paddingHorizontal: 0 },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
  wideDay: { width: '23%' },
});

export default WeekdaysField;
