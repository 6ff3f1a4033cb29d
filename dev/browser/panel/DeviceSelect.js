import findKey from 'lodash-es/findKey.js';
import isEqual from 'lodash-es/isEqual.js';
import { useDevice } from './useDevice.js';

/** Edits `stateKey` of the device's state. `options` maps each label to its value. */
const DeviceSelect = ({ label, stateKey, options }) => {
  const { device, state } = useDevice();
  const selectedLabel = findKey(options, value => isEqual(value, state[stateKey])) ?? 'Custom';

  const selectOption = event => device.setState({ [stateKey]: options[event.target.value] });

  return (
    <label className="row">
      {label}
      <select value={selectedLabel} onChange={selectOption}>
        <option disabled hidden>
          Custom
        </option>
        {Object.keys(options).map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
};

export default DeviceSelect;
