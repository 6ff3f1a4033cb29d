import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { showSuccessBanner } from '../banners.js';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard.js';

/**
 * A form that validates with the server's `schema` and guards unsaved changes.
 * `finishForm(message, leaveScreen?)` confirms the save and closes the screen.
 */
const useScreenForm = (schema, defaultValues) => {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const finishForm = (message, leaveScreen = navigation.goBack) => {
    showSuccessBanner(message);
    disableGuard();
    leaveScreen();
  };

  return { ...form, finishForm };
};

export { useScreenForm };
