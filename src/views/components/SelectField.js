import { useState } from 'react';

import { summarizeNames } from '../text/phrases.js';
import ActionCard from './ActionCard.js';
import Field from './Field.js';
import SelectionModal from './SelectionModal.js';

/** `value` is an option's id or, with `isMultiple`, a list of ids. */
const SelectField = ({ label, emptyLabel, sections, isMultiple, value, onChange, error }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = isMultiple ? value : [value];
  const selectedIdSet = new Set(selectedIds);
  const selectedNames = sections
    .flatMap(section => section.data)
    .filter(option => selectedIdSet.has(option.id))
    .map(option => option.title);

  return (
    <Field error={error}>
      <ActionCard
        label={label}
        detail={summarizeNames(selectedNames) || emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectionModal
          title={label}
          sections={sections}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onChange={ids => onChange(isMultiple ? ids : ids[0])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default SelectField;
