import { base64 } from '@scure/base';

const SERVICE_UUID = '7c1e0001-5b8a-4f63-9d27-c4a90e6b31f5';
const CHALLENGE_UUID = '7c1e0002-5b8a-4f63-9d27-c4a90e6b31f5';
const REQUEST_UUID = '7c1e0003-5b8a-4f63-9d27-c4a90e6b31f5';
const RESPONSE_UUID = '7c1e0004-5b8a-4f63-9d27-c4a90e6b31f5';

const MIN_MTU = 23;

// The lock drops a connection after these times.
const AUTHENTICATION_TIMEOUT_MS = 5_000;
const LOCK_IDLE_TIMEOUT_MS = 30_000;

// Manufacturer data is a two-byte company id, which phones ignore, and a byte of flags.
const UNASSIGNED_COMPANY_ID = [0xff, 0xff];
const FLAGS_INDEX = 2;
const PAIRED_FLAGS = 1;

const encodeAdvertisement = ({ serial, isPaired }) => ({
  localName: serial,
  manufacturerData: base64.encode(
    Uint8Array.of(...UNASSIGNED_COMPANY_ID, isPaired ? PAIRED_FLAGS : 0),
  ),
});

/** Returns null until the scan response, which carries the serial, has arrived. */
const decodeAdvertisement = ({ localName, manufacturerData }) => {
  if (!localName || !manufacturerData) {
    return null;
  }
  const isPaired = base64.decode(manufacturerData)[FLAGS_INDEX] === PAIRED_FLAGS;
  return { serial: localName, isPaired };
};

export {
  AUTHENTICATION_TIMEOUT_MS,
  CHALLENGE_UUID,
  LOCK_IDLE_TIMEOUT_MS,
  MIN_MTU,
  REQUEST_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
  decodeAdvertisement,
  encodeAdvertisement,
};
