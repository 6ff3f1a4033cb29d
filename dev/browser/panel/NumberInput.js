/** Reports its value on Enter or blur, so that a half-typed number has no effect. */
const NumberInput = ({ value, onCommit, ...inputProps }) => {
  const commitValue = ({ target }) => {
    if (target.reportValidity()) {
      onCommit(target.valueAsNumber);
    } else {
      target.value = value;
    }
  };

  return (
    <input
      key={value}
      type="number"
      required
      defaultValue={value}
      onBlur={commitValue}
      onKeyDown={event => event.key === 'Enter' && commitValue(event)}
      {...inputProps}
    />
  );
};

export default NumberInput;
