import { usePanelQuery } from './panelQueries.js';
import Section from './Section.js';
import SimulatedLockRow from './SimulatedLockRow.js';

const COLUMN_TITLES = [
  'Lock',
  'State',
  'In range',
  'Responds',
  'Shackle out',
  'Battery',
  'Keypad',
  'Shackle',
];

const LocksSection = () => {
  const { data: locks = [], isError } = usePanelQuery('locks');

  return (
    <Section title="Simulated locks">
      {isError && <p className="error">The preview server is not responding.</p>}
      <table>
        <thead>
          <tr>
            {COLUMN_TITLES.map(title => (
              <th key={title}>{title}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {locks.map(lock => (
            <SimulatedLockRow key={lock.serial} lock={lock} />
          ))}
        </tbody>
      </table>
    </Section>
  );
};

export default LocksSection;
