import {
  countCharacters,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@trofare/common/limits.js';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useProfile } from '../../hooks/useProfile';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const FIELD_MESSAGES_BY_CODE = {
  display_name_taken: 'Another rider has that nickname',
  invalid_input: `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} letters or numbers`,
};

function validateMinLength(text) {
  return (
    countCharacters(text.trim()) >= MIN_DISPLAY_NAME_LENGTH ||
    `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters`
  );
}

function getFieldError({ code }) {
  const message = FIELD_MESSAGES_BY_CODE[code];
  return message && { name: 'displayName', message };
}

export function EditNicknameSheet({ route: { params } }) {
  const { queryClient } = useServices();
  const { saveProfile } = useProfile();
  const { showToast } = useToast();

  async function saveValues({ displayName }) {
    const user = await saveProfile({ displayName: displayName.trim() });
    // Cached reports, posts and ranks hold the old nickname. Each refreshes when it is next shown.
    queryClient.invalidateQueries({ refetchType: 'none' });
    showToast({ title: 'Nickname saved', message: `Riders now see you as ${user.displayName}.` });
  }

  const { form, submitForm, isSubmitting } = useScreenForm({
    defaultValues: { displayName: params.displayName },
    saveValues,
    getFieldError,
  });

  return (
    <Sheet
      title="Your nickname"
      subtitle="Everyone can see it, so leave out your real name."
      footer={<Button label="Save nickname" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Nickname"
        icon="account-outline"
        validate={validateMinLength}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
