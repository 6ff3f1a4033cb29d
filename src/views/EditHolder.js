import { reassignFieldsSchema } from '../../functions/domain/schemas/lockSchemas.js';
import { useReassignLock } from '../queries/lockQueries.js';
import { useTransferRecipients } from '../queries/transferQueries.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import Notice from './components/Notice.js';
import Panel from './components/Panel.js';
import SelectField from './components/SelectField.js';
import TextField from './components/TextField.js';
import { useRequestId } from './hooks/useRequestId.js';
import { useScreenForm } from './hooks/useScreenForm.js';
import { buildMemberSections } from './text/selectionSections.js';

const EditHolder = ({ lock }) => {
  const recipients = useTransferRecipients(lock.id);
  const reassignLock = useReassignLock();
  const getRequestId = useRequestId();
  const form = useScreenForm(reassignFieldsSchema, { toUserId: null, note: '' });

  const handleSave = fields =>
    reassignLock.submit({ ...fields, lockId: lock.id, eventId: getRequestId(fields) }, () =>
      form.finishForm('Lock reassigned'),
    );

  return (
    <FormScreen
      title="Reassign"
      subtitle={lock.name}
      form={form}
      queries={[recipients]}
      mutations={[reassignLock]}
      onSave={handleSave}>
      <FormField
        name="toUserId"
        Input={SelectField}
        label="Who takes over"
        emptyLabel="Choose a person"
        sections={buildMemberSections(recipients.data ?? [])}
      />
      <Panel>
        <FormField
          name="note"
          Input={TextField}
          label="Reason"
          placeholder="Left site without locking up"
        />
      </Panel>
      <Notice
        icon="information"
        message="They become responsible right away and are told. The log keeps your name and the reason."
      />
    </FormScreen>
  );
};

export default EditHolder;
