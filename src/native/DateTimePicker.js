import { Platform } from 'react-native';
import AndroidPickerDialog from './AndroidPickerDialog.js';
import IosPickerSheet from './IosPickerSheet.js';

/**
 * The system's picker, open while it is mounted. Props: `mode` ('date', 'time' or 'datetime'),
 * `title`, `value` (epoch ms), `timeZone` (IANA name), `onConfirm(epochMs)` and `onCancel`.
 */
const DateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;

export default DateTimePicker;
