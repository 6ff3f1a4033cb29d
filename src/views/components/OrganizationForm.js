import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createOrganizationSchema } from '../../../functions/domain/schemas/accountSchemas.js';
import { useCreateOrganization } from '../../queries/accountQueries.js';
import { useRequestId } from '../hooks/useRequestId.js';
import AppText from './AppText.js';
import Button from './Button.js';
import FormField from './FormField.js';
import MutationStatus from './MutationStatus.js';
import Panel from './Panel.js';
import TextField from './TextField.js';

const resolver = zodResolver(createOrganizationSchema.pick({ name: true }));

const OrganizationForm = () => {
  const createOrganization = useCreateOrganization();
  const getRequestId = useRequestId();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
  const handleCreate = handleSubmit(fields =>
    createOrganization.submit({ ...fields, orgId: getRequestId(fields) }),
  );

  return (
    <Panel>
      <AppText variant="title">Run a site?</AppText>
      <AppText variant="caption">
        Create your organization, then add sites, pair locks and invite your crew.
      </AppText>
      <FormField
        control={control}
        name="name"
        Input={TextField}
        label="Organization name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => handleCreate()}
      />
      <MutationStatus mutations={[createOrganization]} isStrip={false} />
      <Button
        label="Create organization"
        isBusy={createOrganization.isPending}
        onPress={handleCreate}
      />
    </Panel>
  );
};

export default OrganizationForm;
