import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { MAX_ACCURACY_M } from '../../../functions/domain/geography.js';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../../functions/domain/limits.js';
import { splitCoordinatePair } from '../../../functions/domain/schemas/siteSchemas.js';
import { AppError } from '../../errors.js';
import { requestPosition } from '../../redux/actions/positionActions.js';
import { useTask } from '../hooks/useTask.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';
import FormField from './FormField.js';
import Panel from './Panel.js';
import TextField from './TextField.js';

// The numeric keypads of iOS have no minus sign.
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const COORDINATE_DECIMAL_COUNT = 5;

const SiteAreaFields = () => {
  const dispatch = useDispatch();
  const { formState, getValues, setValue } = useFormContext();
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const setCoordinates = coordinates =>
    Object.entries(coordinates).forEach(([name, text]) => setValue(name, text, options));

  const handleCoordinateChange = (name, text) => {
    // A pair is split when it is pasted, never halfway through being typed.
    const isTyped = text.slice(0, -1) === getValues(name);
    setCoordinates((!isTyped && splitCoordinatePair(text)) || { [name]: text });
  };

  const locating = useTask(async () => {
    const { lat, lng, accuracyM } = await dispatch(requestPosition());
    if (accuracyM > MAX_ACCURACY_M) {
      throw new AppError('locationInaccurate');
    }
    setCoordinates({
      lat: lat.toFixed(COORDINATE_DECIMAL_COUNT),
      lng: lng.toFixed(COORDINATE_DECIMAL_COUNT),
    });
  });

  const getCoordinateProps = name => ({
    name,
    Input: TextField,
    keyboardType: COORDINATE_KEYBOARD,
    autoCorrect: false,
    onChange: text => handleCoordinateChange(name, text),
    onBlur: () => setCoordinates(splitCoordinatePair(getValues(name)) ?? {}),
  });

  return (
    <Panel>
      <Button
        label="Use my location"
        icon="crosshairs-gps"
        variant="outline"
        isBusy={locating.isRunning}
        onPress={locating.run}
      />
      <ErrorNotice error={locating.error} />
      <FormField
        {...getCoordinateProps('lat')}
        label="Latitude"
        hint="Or paste both numbers from a map app."
      />
      <FormField {...getCoordinateProps('lng')} label="Longitude" />
      <FormField
        name="radiusM"
        Input={TextField}
        label="Radius in meters"
        hint={`How far from the center counts as on site: ${MIN_RADIUS_M} to ${MAX_RADIUS_M}.`}
        keyboardType="number-pad"
      />
    </Panel>
  );
};

export default SiteAreaFields;
