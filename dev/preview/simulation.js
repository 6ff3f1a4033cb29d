import { createFakeClock } from '../fakes/fakeClock.js';
import { createRadio } from '../simulator/radio.js';
import { createSimulatedLock } from '../simulator/simulatedLock.js';

/** What all phones of one preview share: a clock, the radio and an unpaired lock per serial. */
const createSimulation = serials => {
  const clock = createFakeClock();
  const radio = createRadio();
  const locksBySerial = new Map(
    serials.map(serial => [serial, createSimulatedLock({ serial, clock })]),
  );
  locksBySerial.forEach(lock => radio.addLock(lock));
  return { clock, radio, locksBySerial };
};

export { createSimulation };
