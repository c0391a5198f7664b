import { SIGN_IN_CODE_LENGTH } from '@trofare/common/limits.js';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { verifySignInCode } from '../../../services/api/auth.api';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

const CODE_ERROR_MESSAGES = {
  invalid_code: 'That code is not right. Check it and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
};

export function CodeForm({ email, onChangeEmail, onSignedIn }) {
  const { http, session } = useServices();
  const { showErrorToast } = useToast();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: '' },
  });

  async function submitCode({ code }) {
    try {
      await session.startSession(await verifySignInCode(http, { email, code }));
      onSignedIn();
    } catch (error) {
      const message = CODE_ERROR_MESSAGES[error.code];
      if (message) setError('code', { message });
      else showErrorToast(error, submitForm);
    }
  }

  function submitForm() {
    return handleSubmit(submitCode)();
  }

  return (
    <Card>
      <Column accessible>
        <Text>{`Enter the ${SIGN_IN_CODE_LENGTH}-digit code we sent to`}</Text>
        <Text variant="label">{email}</Text>
      </Column>
      <CodeField
        control={control}
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      <Row isSpread>
        <ResendButton email={email} onCodeSent={() => reset()} />
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
      </Row>
    </Card>
  );
}
