import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Caption } from '../../../components/Text';

/**
 * The frame of a form for a record called `noun`. `screenForm` is the result of useScreenForm.
 * `onDelete` is given only for a record that exists.
 */
export function FormScreen({ noun, subtitle, screenForm, onDelete, children }) {
  const navigation = useNavigation();
  const { form, submitForm, isSubmitting } = screenForm;
  const { errors } = useFormState({ control: form.control });

  // The invalid field can be scrolled out of view.
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Caption color="danger" align="center">
          Fix what is marked in red.
        </Caption>
      )}
      <Button label={`Save ${noun}`} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={`${onDelete ? 'Edit' : 'New'} ${noun}`}
      subtitle={subtitle}
      isOverlapped
      actions={
        onDelete && (
          <IconButton
            icon="delete-outline"
            label={`Delete ${noun}`}
            variant="header"
            onPress={onDelete}
          />
        )
      }
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      {children}
    </Screen>
  );
}
