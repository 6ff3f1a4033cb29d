import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../text/memberText.js';
import ChoiceField from './ChoiceField.js';

const RoleField = ({ value, onChange }) => (
  <ChoiceField
    label="Role"
    hint={ROLE_DESCRIPTIONS[value]}
    labelsByValue={ROLE_LABELS}
    value={value}
    onChange={onChange}
  />
);

export default RoleField;
