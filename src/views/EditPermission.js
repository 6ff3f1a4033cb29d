import { useSelector } from 'react-redux';

import { useActiveMembers } from '../queries/memberQueries.js';
import {
  useCreatePermissions,
  useRevokePermission,
  useUpdatePermission,
} from '../queries/permissionQueries.js';
import { selectSitesWithLocks } from '../redux/selectors/siteSelectors.js';
import ActionCard from './components/ActionCard.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import PermissionSummary from './components/PermissionSummary.js';
import ScheduleFields from './components/ScheduleFields.js';
import SelectField from './components/SelectField.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { usePermissionForm } from './hooks/usePermissionForm.js';
import { useRequestId } from './hooks/useRequestId.js';
import { SCHEDULE_TYPE_LABELS } from './text/scheduleText.js';
import { buildLockSections, buildMemberSections } from './text/selectionSections.js';

const REVOKE_QUESTION = {
  title: 'Revoke this permission?',
  message: 'It ends when their app next refreshes, and within 24 hours in any case.',
  confirmLabel: 'Revoke',
};

const EditPermission = ({ route }) => {
  const { permission } = route.params;
  const now = useCurrentTime();
  const confirmAction = useConfirm();
  const members = useActiveMembers();
  const sitesWithLocks = useSelector(selectSitesWithLocks);
  const createPermissions = useCreatePermissions();
  const updatePermission = useUpdatePermission();
  const revokePermission = useRevokePermission();
  const getRequestId = useRequestId();
  const { form, sites, timeZone, changeLocks } = usePermissionForm(route.params, now);
  const nonManagers = members.data?.filter(member => member.role !== 'manager') ?? [];

  const handleSave = fields => {
    const handleSaved = () => form.finishForm('Permission saved');
    if (permission) {
      updatePermission.submit({ ...fields, permissionId: permission.id }, handleSaved);
    } else {
      createPermissions.submit({ ...fields, requestId: getRequestId(fields) }, handleSaved);
    }
  };

  const handleRevoke = () =>
    revokePermission.submit({ permissionId: permission.id }, () =>
      form.finishForm('Permission revoked'),
    );

  return (
    <FormScreen
      title={permission ? 'Edit Permission' : 'New Permission'}
      subtitle={members.data?.find(member => member.userId === permission?.userId)?.displayName}
      form={form}
      queries={[members]}
      mutations={[createPermissions, updatePermission, revokePermission]}
      onSave={handleSave}>
      {!permission && (
        <FormField
          name="userIds"
          Input={SelectField}
          label="Who"
          emptyLabel={nonManagers.length > 0 ? 'Choose people' : 'Invite workers from Team first'}
          sections={buildMemberSections(nonManagers)}
          isMultiple
        />
      )}
      <FormField
        name="lockIds"
        Input={SelectField}
        label="Locks"
        emptyLabel="Choose locks"
        sections={buildLockSections(sitesWithLocks)}
        isMultiple
        onChange={changeLocks}
      />
      <ScheduleFields typeLabels={SCHEDULE_TYPE_LABELS} timeZone={timeZone} />
      <PermissionSummary sites={sites} timeZone={timeZone} now={now} />
      {permission && (
        <ActionCard
          label="Revoke permission"
          icon="key-remove"
          isDestructive
          onPress={() => confirmAction(REVOKE_QUESTION, handleRevoke)}
        />
      )}
    </FormScreen>
  );
};

export default EditPermission;
