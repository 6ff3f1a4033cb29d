import isEmpty from 'lodash-es/isEmpty.js';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import HeaderAction from './HeaderAction.js';
import MutationStatus from './MutationStatus.js';
import Notice from './Notice.js';
import QueryState from './QueryState.js';
import Screen from './Screen.js';
import ScrollContent from './ScrollContent.js';

/**
 * A `form` that is saved from the header: `onSave` receives its parsed fields. `queries` supply its
 * choices, and `mutations` are the changes that it can make.
 */
const FormScreen = ({ title, subtitle, form, queries = [], mutations, onSave, children }) => {
  const handlePress = () => {
    Keyboard.dismiss();
    form.handleSubmit(fields => onSave(fields))();
  };

  const saveAction = (
    <HeaderAction
      label="Save"
      icon="check"
      isBusy={mutations.some(mutation => mutation.isPending)}
      onPress={handlePress}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} action={saveAction}>
      {isEmpty(form.formState.errors) ? (
        <MutationStatus mutations={mutations} />
      ) : (
        <Notice icon="alert-circle" tone="error" message="Check the marked fields." isStrip />
      )}
      <QueryState queries={queries}>
        <FormProvider {...form}>
          <ScrollContent>{children}</ScrollContent>
        </FormProvider>
      </QueryState>
    </Screen>
  );
};

export default FormScreen;
