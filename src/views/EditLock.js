import { useState } from 'react';
import { useSelector } from 'react-redux';

import { isInService } from '../../functions/domain/lockService.js';
import { lockFieldsSchema } from '../../functions/domain/schemas/lockSchemas.js';
import { useSaveLock } from '../queries/lockQueries.js';
import { selectSites } from '../redux/selectors/siteSelectors.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import LockRemovalActions from './components/LockRemovalActions.js';
import Panel from './components/Panel.js';
import SelectField from './components/SelectField.js';
import SwitchField from './components/SwitchField.js';
import TextField from './components/TextField.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useScreenForm } from './hooks/useScreenForm.js';
import { buildSiteSections } from './text/selectionSections.js';

const MOVE_QUESTION = {
  title: 'Move to another site?',
  message: "The lock leaves everyone's permissions, and its codes are revoked.",
  confirmLabel: 'Move',
};

const EditLock = ({ lock, site, navigation, route }) => {
  const confirmAction = useConfirm();
  const sites = useSelector(selectSites);
  const saveLock = useSaveLock();
  const [isSetup] = useState(!isInService(lock));
  const onlySiteId = sites.length === 1 ? sites[0].id : null;
  const form = useScreenForm(lockFieldsSchema, {
    name: lock.name ?? '',
    siteId: route.params.siteId ?? site?.id ?? onlySiteId,
    photoRequired: lock.photoRequired,
  });

  const leaveScreen = () =>
    isSetup ? navigation.replace('lock', { lockId: lock.id }) : navigation.goBack();

  const handleSave = fields => {
    const submitFields = () =>
      saveLock.submit({ ...fields, lockId: lock.id }, () =>
        form.finishForm('Lock saved', leaveScreen),
      );
    if (!isSetup && fields.siteId !== lock.siteId) {
      confirmAction(MOVE_QUESTION, submitFields);
    } else {
      submitFields();
    }
  };

  return (
    <FormScreen
      title={isSetup ? 'Set Up Lock' : 'Edit Lock'}
      subtitle={`Serial ${lock.serial}`}
      form={form}
      mutations={[saveLock]}
      onSave={handleSave}>
      <Panel>
        <FormField
          name="name"
          Input={TextField}
          label="Lock name"
          hint="What the crew calls it, like Main Gate or Container 2."
          autoCapitalize="words"
        />
      </Panel>
      <FormField
        name="siteId"
        Input={SelectField}
        label="Site"
        emptyLabel="Choose a site"
        sections={buildSiteSections(sites)}
      />
      <Panel>
        <FormField
          name="photoRequired"
          Input={SwitchField}
          label="Require a photo"
          hint="The app takes a photo before every unlock."
        />
      </Panel>
      <LockRemovalActions
        lock={lock}
        onRemoved={message => form.finishForm(message, navigation.popToTop)}
      />
    </FormScreen>
  );
};

export default EditLock;
