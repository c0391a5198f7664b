import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { requestSignInCode } from '../../../services/api/auth.api';

const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,]+\.[^\s@,.]{2,}$/;

function validateEmail(text) {
  return EMAIL_PATTERN.test(text.trim()) || 'Enter an email address like name@example.com';
}

export function EmailForm({ defaultEmail, onCodeSent }) {
  const { http } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { email: defaultEmail } });
  const codeRequest = useOnlineMutation({
    mutationFn: (email) => requestSignInCode(http, email),
    onSuccess: (_reply, email) => onCodeSent(email),
  });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email.trim().toLowerCase()));

  return (
    <Card>
      <Text>We email you a code, so there is no password. Other riders see only a nickname.</Text>
      <TextField
        control={control}
        name="email"
        label="Email address"
        icon="email-outline"
        placeholder="you@mail.com"
        validate={validateEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={codeRequest.isPending ? undefined : submitForm}
      />
      <Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />
    </Card>
  );
}
