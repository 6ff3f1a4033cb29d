import { useSelector } from 'react-redux';
import { z } from 'zod';

import { nameSchema } from '../../functions/domain/schemas/fields.js';
import { useSaveProfile } from '../queries/accountQueries.js';
import { selectUser } from '../redux/selectors/sessionSelectors.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import Panel from './components/Panel.js';
import TextField from './components/TextField.js';
import { useScreenForm } from './hooks/useScreenForm.js';

const profileFieldsSchema = z.object({ displayName: nameSchema });

const EditProfile = () => {
  const { displayName, email } = useSelector(selectUser);
  const saveProfile = useSaveProfile();
  const form = useScreenForm(profileFieldsSchema, { displayName });

  return (
    <FormScreen
      title="Profile"
      subtitle={email}
      form={form}
      mutations={[saveProfile]}
      onSave={fields => saveProfile.submit(fields, () => form.finishForm('Profile saved'))}>
      <Panel>
        <FormField
          name="displayName"
          Input={TextField}
          label="Your name"
          hint="Your team sees it on locks and in the log. Past events keep the name they had."
          autoCapitalize="words"
          autoComplete="name"
        />
      </Panel>
    </FormScreen>
  );
};

export default EditProfile;
