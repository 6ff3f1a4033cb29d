import { AppError } from '../../src/errors.js';
import { waitForDelay } from './delay.js';

const createFakeLocation = deviceState => ({
  getPosition: async () => {
    const { locationPermission, fixDelayMs } = deviceState.getState();
    if (locationPermission !== 'granted') {
      throw new AppError('locationNeeded');
    }
    await waitForDelay(fixDelayMs);
    const { position } = deviceState.getState();
    if (!position) {
      throw new AppError('locationUnavailable');
    }
    return position;
  },
});

export { createFakeLocation };
