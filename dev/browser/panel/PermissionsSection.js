import DeviceSelect from './DeviceSelect.js';
import Section from './Section.js';

const STATUSES = { Allowed: 'granted', Denied: 'denied', 'Not asked yet': 'undetermined' };

const BIOMETRIC_RESULTS = {
  Recognized: 'confirmed',
  Canceled: 'cancelled',
  'Not recognized': 'failed',
  'Not set up': 'unavailable',
};

const CAMERA_STATES = { Works: true, Fails: false };

const PermissionsSection = () => (
  <Section title="Permissions and sensors">
    <DeviceSelect label="Nearby devices" stateKey="bluetoothPermission" options={STATUSES} />
    <DeviceSelect label="Camera" stateKey="cameraPermission" options={STATUSES} />
    <DeviceSelect label="Location" stateKey="locationPermission" options={STATUSES} />
    <DeviceSelect label="Notifications" stateKey="notificationsPermission" options={STATUSES} />
    <DeviceSelect label="Biometrics" stateKey="biometricResult" options={BIOMETRIC_RESULTS} />
    <DeviceSelect label="Camera sensor" stateKey="isCameraAvailable" options={CAMERA_STATES} />
  </Section>
);

export default PermissionsSection;
