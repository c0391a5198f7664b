import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

/**
 * A form that fills a screen or a sheet. It closes the screen when `saveValues(values)` resolves,
 * keeps its values and offers a retry when that rejects, and asks before it discards changes.
 * `getFieldError(error)` may return `{ name, message }` to show a refusal beside a field instead.
 */
export function useScreenForm({ defaultValues, saveValues, getFieldError }) {
  const navigation = useNavigation();
  const { showConfirmation } = useDialog();
  const { showErrorToast, hideToast } = useToast();
  const form = useForm({ defaultValues });
  const [isSaved, setIsSaved] = useState(false);
  const [errorToast, setErrorToast] = useState(null);
  const submissionRef = useRef(null);
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove((isDirty || isSubmitting) && !isSaved, ({ data }) => {
    if (isSubmitting) return;

    showConfirmation({
      title: 'Discard this?',
      message: 'What you entered has not been sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  // Closing waits for the render in which usePreventRemove is disabled.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // A retry must not outlive its form or its attempt.
  useEffect(() => () => hideToast(errorToast), [errorToast, hideToast]);

  async function submitValues(values) {
    Keyboard.dismiss();
    setErrorToast(null);
    try {
      await saveValues(values);
      setIsSaved(true);
    } catch (error) {
      const fieldError = getFieldError?.(error);
      if (fieldError) form.setError(fieldError.name, { message: fieldError.message });
      else setErrorToast(showErrorToast(error, submitForm));
    }
  }

  // The keyboard's return key stays enabled during a submission, and a second tap can precede a render.
  function submitForm() {
    submissionRef.current ??= form
      .handleSubmit(submitValues)()
      .finally(() => {
        submissionRef.current = null;
      });
    return submissionRef.current;
  }

  return {
    form,
    submitForm,
    closeForm: () => setIsSaved(true),
    isSubmitting: isSubmitting || isSaved,
  };
}
