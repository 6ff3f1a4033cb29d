import { DEMO_SITES, getPositionNearSite } from '../../seed/demoSites.js';
import DeviceSelect from './DeviceSelect.js';
import NumberInput from './NumberInput.js';
import Section from './Section.js';
import { useDevice } from './useDevice.js';

const PRESETS = {
  ...Object.fromEntries(
    Object.values(DEMO_SITES).flatMap(site => [
      [site.name, getPositionNearSite(site)],
      [`500 m from ${site.name}`, getPositionNearSite(site, 500)],
    ]),
  ),
  'No fix': null,
};

const FIELDS = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90 },
  { name: 'lng', label: 'Longitude', min: -180, max: 180 },
  { name: 'accuracyM', label: 'Accuracy (m)', min: 0 },
];

const PositionSection = () => {
  const { device, state } = useDevice();
  const { position } = state;

  return (
    <Section title="Position">
      <DeviceSelect label="Phone is at" stateKey="position" options={PRESETS} />
      {position &&
        FIELDS.map(({ name, label, ...limits }) => (
          <label key={name} className="row">
            {label}
            <NumberInput
              {...limits}
              step="any"
              value={position[name]}
              onCommit={value => device.setState({ position: { ...position, [name]: value } })}
            />
          </label>
        ))}
    </Section>
  );
};

export default PositionSection;
