import { DEMO_LOCKS } from '../../seed/demoSites.js';
import NumberInput from './NumberInput.js';
import { usePanelMutation } from './panelQueries.js';

const STATE_LABELS = { locked: 'Locked', unlocked: 'Unlocked', unpaired: 'Unpaired' };
const KEYPAD_RESULT_LABELS = { opened: 'Opened', refused: 'Refused', lockedOut: 'Locked out' };

const SWITCHES = [
  { label: 'In range', stateKey: 'isInRange', method: 'setInRange' },
  { label: 'Responds', stateKey: 'isResponding', method: 'setResponding' },
  { label: 'Shackle out', stateKey: 'isShackleOpen', method: 'setShackleOpen' },
];

const SimulatedLockRow = ({ lock }) => {
  const { mutate: sendCommand, data: response } = usePanelMutation(`locks/${lock.serial}`);
  const demoLock = Object.values(DEMO_LOCKS).find(({ serial }) => serial === lock.serial);
  const state = lock.isPaired ? lock.state : 'unpaired';

  const enterCode = formData =>
    sendCommand({ method: 'enterCode', value: formData.get('digits').replace(/\s/g, '') });

  return (
    <tr>
      <th scope="row">
        {demoLock?.name ?? 'Spare lock'}
        <small>{lock.serial}</small>
      </th>
      <td>
        <span className={`badge ${state}`}>{STATE_LABELS[state]}</span>
      </td>
      {SWITCHES.map(({ label, stateKey, method }) => (
        <td key={stateKey}>
          <input
            type="checkbox"
            aria-label={label}
            checked={lock[stateKey]}
            onChange={event => sendCommand({ method, value: event.target.checked })}
          />
        </td>
      ))}
      <td>
        <NumberInput
          aria-label="Battery"
          value={lock.battery}
          onCommit={value => sendCommand({ method: 'setBattery', value })}
        />
      </td>
      <td>
        <form className="buttons" action={enterCode}>
          <input name="digits" aria-label="Keypad code" inputMode="numeric" required />
          <button>Enter</button>
          <output>{KEYPAD_RESULT_LABELS[response?.result]}</output>
        </form>
      </td>
      <td>
        <button
          disabled={state !== 'unlocked'}
          onClick={() => sendCommand({ method: 'closeByHand' })}>
          Close by hand
        </button>
      </td>
    </tr>
  );
};

export default SimulatedLockRow;
