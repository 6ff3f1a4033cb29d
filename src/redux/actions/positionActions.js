import { AppError } from '../../errors.js';
import { positionMeasured } from '../reducers/positionReducer.js';

const MAX_POSITION_AGE_MS = 30_000;

const measurePosition =
  () =>
  async (dispatch, _getState, { clock, location }) => {
    const position = await location.getPosition();
    dispatch(positionMeasured({ position, measuredAt: clock.getNow() }));
    return position;
  };

/** Takes a fix, asking for the system permission if needed. */
const requestPosition =
  () =>
  async (dispatch, _getState, { systemPermissions }) => {
    if (!(await systemPermissions.requestPermission('location'))) {
      throw new AppError('locationNeeded');
    }
    return dispatch(measurePosition());
  };

/** Takes a fix only if that shows no system prompt. */
const prefetchPosition =
  () =>
  async (dispatch, _getState, { systemPermissions }) => {
    if (await systemPermissions.checkPermission('location')) {
      await dispatch(measurePosition());
    }
  };

/** The last fix if it is recent enough to decide access, else null. */
const getRecentPosition =
  () =>
  (_dispatch, getState, { clock }) => {
    const { position, measuredAt } = getState().position;
    return Math.abs(clock.getNow() - measuredAt) <= MAX_POSITION_AGE_MS ? position : null;
  };

export { getRecentPosition, prefetchPosition, requestPosition };
