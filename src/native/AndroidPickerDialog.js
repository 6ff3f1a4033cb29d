import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

/** Android has no combined picker, so 'datetime' opens the date dialog and then the time dialog. */
const AndroidPickerDialog = ({ mode, value, timeZone, onConfirm, onCancel }) => {
  const [step, setStep] = useState({ mode: mode === 'time' ? 'time' : 'date', value });

  const handleValueChange = useEffectEvent(selectedValue => {
    if (mode === 'datetime' && step.mode === 'date') {
      setStep({ mode: 'time', value: selectedValue });
    } else {
      onConfirm(selectedValue);
    }
  });
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    let isCurrent = true;
    // The library also reports the dismissal that this effect's cleanup causes.
    const cancelIfCurrent = () => isCurrent && handleCancel();

    DateTimePickerAndroid.open({
      mode: step.mode,
      value: new Date(step.value),
      timeZoneName: timeZone,
      onValueChange: (_event, date) => handleValueChange(date.getTime()),
      onDismiss: cancelIfCurrent,
      onError: cancelIfCurrent,
    });

    return () => {
      isCurrent = false;
      DateTimePickerAndroid.dismiss(step.mode);
    };
  }, [step, timeZone]);

  return null;
};

export default AndroidPickerDialog;
