const PROJECT_ID = 'demo-yardkey';
const HOST = '127.0.0.1';

// The first three are also in firebase.dev.json.
const BACKEND_PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525 };
const PREVIEW_PORT = 3000;

const AUTH_ORIGIN = `http://${HOST}:${BACKEND_PORTS.auth}`;
const FUNCTIONS_ORIGIN = `http://${HOST}:${BACKEND_PORTS.functions}`;

const getFunctionUrl = name => `${FUNCTIONS_ORIGIN}/${PROJECT_ID}/us-central1/${name}`;

export {
  AUTH_ORIGIN,
  BACKEND_PORTS,
  FUNCTIONS_ORIGIN,
  getFunctionUrl,
  HOST,
  PREVIEW_PORT,
  PROJECT_ID,
};
