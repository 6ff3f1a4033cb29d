import keyBy from 'lodash-es/keyBy.js';
import range from 'lodash-es/range.js';

import { MAX_CODE_DIGITS, MIN_CODE_DIGITS } from '../../../functions/domain/limits.js';
import ChoiceField from './ChoiceField.js';

const LABELS_BY_COUNT = keyBy(range(MIN_CODE_DIGITS, MAX_CODE_DIGITS + 1).map(String));

const DigitCountField = ({ value, onChange, ...fieldProps }) => (
  <ChoiceField
    labelsByValue={LABELS_BY_COUNT}
    value={String(value)}
    onChange={count => onChange(Number(count))}
    {...fieldProps}
  />
);

export default DigitCountField;
