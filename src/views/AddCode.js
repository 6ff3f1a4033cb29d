import pick from 'lodash-es/pick.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { MAX_CODE_DIGITS } from '../../functions/domain/limits.js';
import { codeFieldsSchema } from '../../functions/domain/schemas/codeSchemas.js';
import { useCreateCode } from '../queries/codeQueries.js';
import { useActiveMembers } from '../queries/memberQueries.js';
import { selectUserId } from '../redux/selectors/sessionSelectors.js';
import CodeDialog from './components/CodeDialog.js';
import DigitCountField from './components/DigitCountField.js';
import FormField from './components/FormField.js';
import FormScreen from './components/FormScreen.js';
import Notice from './components/Notice.js';
import Panel from './components/Panel.js';
import ScheduleFields from './components/ScheduleFields.js';
import SelectField from './components/SelectField.js';
import TextField from './components/TextField.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useRequestId } from './hooks/useRequestId.js';
import { useScreenForm } from './hooks/useScreenForm.js';
import { createScheduleDefaults } from './scheduleDefaults.js';
import { describeSchedule, SCHEDULE_TYPE_LABELS } from './text/scheduleText.js';
import { buildMemberSections } from './text/selectionSections.js';

const CODE_TYPE_LABELS = pick(SCHEDULE_TYPE_LABELS, ['alwaysOn', 'timeBound']);

const REPLACE_QUESTION = {
  title: 'The code got lost on the way',
  message:
    "It was created, but the signal dropped before it reached you, and it can't be shown again. Replace it with a new one?",
  confirmLabel: 'Replace code',
  isDestructive: false,
};

const AddCode = ({ lock, site }) => {
  const now = useCurrentTime();
  const confirmAction = useConfirm();
  const members = useActiveMembers();
  const createCode = useCreateCode();
  const getRequestId = useRequestId();
  const [createdCode, setCreatedCode] = useState(null);
  const form = useScreenForm(codeFieldsSchema, {
    label: '',
    assignedUserId: useSelector(selectUserId),
    digitCount: MAX_CODE_DIGITS,
    schedule: { type: 'alwaysOn', ...createScheduleDefaults(now, site.timeZone) },
  });

  const handleSave = (fields, replacedCodeId) => {
    const input = { ...fields, lockId: lock.id, replacedCodeId };
    const codeId = getRequestId(input);
    createCode.submit({ ...input, codeId }, ({ digits }) => {
      if (digits === null) {
        confirmAction(REPLACE_QUESTION, () => handleSave(fields, codeId));
      } else {
        setCreatedCode({ digits, scheduleText: describeSchedule(fields.schedule, site.timeZone) });
      }
    });
  };

  const handleDone = () => {
    setCreatedCode(null);
    form.finishForm('Code created');
  };

  return (
    <FormScreen
      title="New Code"
      subtitle={lock.name}
      form={form}
      queries={[members]}
      mutations={[createCode]}
      onSave={handleSave}>
      {lock.photoRequired && (
        <Notice
          icon="camera-off"
          tone="unlocked"
          message="This lock requires a photo in the app, but the keypad takes no photo."
        />
      )}
      <Panel>
        <FormField name="label" Input={TextField} label="Label" placeholder="Concrete delivery" />
        <FormField name="digitCount" Input={DigitCountField} label="Digits" />
      </Panel>
      <FormField
        name="assignedUserId"
        Input={SelectField}
        label="Responsible when it's used"
        emptyLabel="Choose a person"
        sections={buildMemberSections(members.data ?? [])}
      />
      <ScheduleFields typeLabels={CODE_TYPE_LABELS} timeZone={site.timeZone} />
      {createdCode && (
        <CodeDialog
          digits={createdCode.digits}
          shareMessage={`Your keypad code for ${lock.name} at ${site.name} is ${createdCode.digits}. ${createdCode.scheduleText}.`}
          onDone={handleDone}
        />
      )}
    </FormScreen>
  );
};

export default AddCode;
