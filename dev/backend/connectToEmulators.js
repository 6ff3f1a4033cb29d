import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { BACKEND_PORTS, HOST, PROJECT_ID } from '../addresses.js';

const EMULATOR_APP_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

const connectToEmulators = ({ auth, firestore, functions }, ports = BACKEND_PORTS) => {
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
};

export { connectToEmulators, EMULATOR_APP_OPTIONS };
