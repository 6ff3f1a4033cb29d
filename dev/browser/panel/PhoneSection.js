import { DEMO_PEOPLE } from '../../seed/demoPeople.js';
import DeviceSelect from './DeviceSelect.js';
import Section from './Section.js';

const ACCOUNTS = {
  'Ask at sign-in': null,
  ...Object.fromEntries(
    Object.values(DEMO_PEOPLE).map(person => [`${person.displayName} (${person.summary})`, person]),
  ),
};

const NETWORK_MODES = {
  Online: 'online',
  'Airplane mode': 'airplane',
  'Never answers': 'silent',
  'Captive portal': 'captivePortal',
};

const LATENCIES = { None: 0, '150 ms': 150, '2 s': 2000, '20 s': 20_000 };

const LOST_RESPONSES = {
  None: null,
  'Next event upload': 'uploadEvents',
  'Next photo upload': 'uploadPhoto',
  'Next pairing': 'pairLock',
  'Next new code': 'createCode',
  'Next transfer request': 'requestTransfer',
};

const PhoneSection = () => (
  <Section title="This phone">
    <DeviceSelect label="Test login" stateKey="account" options={ACCOUNTS} />
    <DeviceSelect label="Network" stateKey="networkMode" options={NETWORK_MODES} />
    <DeviceSelect label="Latency" stateKey="latencyMs" options={LATENCIES} />
    <DeviceSelect
      label="Lose response"
      stateKey="lostResponseFunctionName"
      options={LOST_RESPONSES}
    />
    <DeviceSelect label="Bluetooth" stateKey="isBluetoothOn" options={{ On: true, Off: false }} />
    <DeviceSelect
      label="Storage"
      stateKey="isDiskFull"
      options={{ 'Has space': false, Full: true }}
    />
  </Section>
);

export default PhoneSection;
