import { useState } from 'react';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { siteFieldsSchema } from '../../functions/domain/schemas/siteSchemas.js';
import { useDeleteSite, useSaveSite } from '../queries/siteQueries.js';
import { selectSite } from '../redux/selectors/siteSelectors.js';
import ActionCard from './components/ActionCard.js';
import DateTimeField from './components/DateTimeField.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import Panel from './components/Panel.js';
import SiteAreaFields from './components/SiteAreaFields.js';
import TextField from './components/TextField.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useScreenForm } from './hooks/useScreenForm.js';

const NEW_SITE = {
  name: '',
  addressText: '',
  lat: '',
  lng: '',
  radiusM: 200,
  closingTime: '18:00',
};

const toFormValues = ({ name, addressText, lat, lng, radiusM, closingTime }) => ({
  name,
  addressText,
  lat: String(lat),
  lng: String(lng),
  radiusM: String(radiusM),
  closingTime,
});

const EditSite = ({ navigation, route }) => {
  const confirmAction = useConfirm();
  const site = useSelector(state => selectSite(state, route.params?.siteId));
  const [siteId] = useState(() => site?.id ?? createUuid());
  const saveSite = useSaveSite();
  const deleteSite = useDeleteSite();
  const form = useScreenForm(siteFieldsSchema, toFormValues(site ?? NEW_SITE));

  const handleSave = fields =>
    saveSite.submit({ ...fields, siteId }, () => form.finishForm('Site saved'));

  const handleDelete = () =>
    confirmAction(
      {
        title: `Delete ${site.name}?`,
        message: 'Its activity stays in the log.',
        confirmLabel: 'Delete',
      },
      () =>
        deleteSite.submit({ siteId }, () => form.finishForm('Site deleted', navigation.popToTop)),
    );

  return (
    <FormScreen
      title={route.params ? 'Edit Site' : 'New Site'}
      form={form}
      mutations={[saveSite, deleteSite]}
      onSave={handleSave}>
      <Panel>
        <FormField name="name" Input={TextField} label="Site name" autoCapitalize="words" />
        <FormField
          name="addressText"
          Input={TextField}
          label="Address"
          autoCapitalize="words"
          textContentType="fullStreetAddress"
        />
      </Panel>
      <SiteAreaFields />
      <Panel>
        <FormField
          name="closingTime"
          Input={DateTimeField}
          mode="time"
          label="Closing time"
          emptyLabel="None"
          hint="Anyone with a lock open is reminded then. Managers are told 30 minutes later."
        />
      </Panel>
      {site && (
        <ActionCard label="Delete site" icon="delete" isDestructive onPress={handleDelete} />
      )}
    </FormScreen>
  );
};

export default EditSite;
