import moment from 'moment-timezone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../assets/colors.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useServices } from '../hooks/useServices.js';
import { formatDate, formatDateTime, formatTimeOfDay, toSiteDate } from '../text/timeText.js';
import AppText from './AppText.js';
import { controlStyles } from './controlStyles.js';
import Field from './Field.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

// The picker works on instants. Each mode converts its own kind of value to and from one.
const MODES = {
  datetime: {
    toInstant: value => value,
    fromInstant: instant => moment(instant).startOf('minute').valueOf(),
    format: formatDateTime,
  },
  date: {
    toInstant: (value, timeZone) => moment.tz(`${value}T12:00`, timeZone).valueOf(),
    fromInstant: toSiteDate,
    format: formatDate,
  },
  time: {
    toInstant: (value, timeZone) => moment.tz(value, 'HH:mm', timeZone).valueOf(),
    fromInstant: (instant, timeZone) => moment.tz(instant, timeZone).format('HH:mm'),
    format: formatTimeOfDay,
  },
};

/**
 * `value` is epoch ms, 'YYYY-MM-DD' or 'HH:mm', by `mode`. A time of day needs no `timeZone`.
 * With `emptyLabel` the value may be null and can be cleared.
 */
const DateTimeField = ({ mode, timeZone = 'UTC', emptyLabel, value, onChange, ...fieldProps }) => {
  const { DateTimePicker } = useServices();
  const now = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const { toInstant, fromInstant, format } = MODES[mode];
  const { label, error } = fieldProps;
  const text = value === null ? emptyLabel : format(value, timeZone);
  const defaultInstant = mode === 'time' ? toInstant('12:00', timeZone) : now;

  const handleConfirm = instant => {
    setIsOpen(false);
    onChange(fromInstant(instant, timeZone));
  };

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={[controlStyles.box, styles.value, error && controlStyles.invalid]}>
          <AppText color={value === null && colors.placeholder}>{text}</AppText>
        </Touchable>
        {emptyLabel && value !== null && (
          <IconButton label={`Clear ${label}`} icon="close" onPress={() => onChange(null)} />
        )}
      </View>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value === null ? defaultInstant : toInstant(value, timeZone)}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flexGrow: 1, flexShrink: 1 },
});

export default DateTimeField;
