import moment from 'moment-timezone';
import { useState } from 'react';
import FakeDialog from './FakeDialog.js';
import FakeDialogField from './FakeDialogField.js';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm', datetime: 'YYYY-MM-DD HH:mm' };

const FakeDateTimePicker = ({ mode, title, value, timeZone, onConfirm, onCancel }) => {
  const formatValue = part => moment.tz(value, timeZone).format(FORMATS[part]);
  const [text, setText] = useState(formatValue(mode));
  const [error, setError] = useState(null);

  const confirmValue = () => {
    // Like a native picker, it keeps the part of `value` that `mode` does not edit.
    const dateTimeText = {
      date: `${text.trim()} ${formatValue('time')}`,
      time: `${formatValue('date')} ${text.trim()}`,
      datetime: text.trim(),
    }[mode];
    const dateTime = moment.tz(dateTimeText, [FORMATS.datetime, 'YYYY-MM-DD H:mm'], true, timeZone);
    if (dateTime.isValid()) {
      onConfirm(dateTime.valueOf());
    } else {
      setError(`Type it like ${formatValue(mode)}`);
    }
  };

  return (
    <FakeDialog
      title={title}
      actions={[{ label: 'OK', onPress: confirmValue }]}
      onCancel={onCancel}>
      <FakeDialogField
        label="Value in site time"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
        autoFocus
      />
    </FakeDialog>
  );
};

export default FakeDateTimePicker;
