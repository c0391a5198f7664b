import { SECOND_MS } from '@trofare/common/time.js';
import { getUnixTime } from 'date-fns/getUnixTime';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Text';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useServices } from '../../../hooks/useServices';
import { requestSignInCode } from '../../../services/api/auth.api';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onCodeSent }) {
  const { http } = useServices();
  const now = useDeviceTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const codeRequest = useOnlineMutation({
    mutationFn: () => requestSignInCode(http, email),
    onSuccess() {
      setSentAt(now);
      onCodeSent();
    },
  });

  const remainingSeconds = RESEND_DELAY_SECONDS - (getUnixTime(now) - getUnixTime(sentAt));
  if (remainingSeconds > 0) {
    return <Caption>{`Send again in 0:${String(remainingSeconds).padStart(2, '0')}`}</Caption>;
  }
  return (
    <Button
      label="Send again"
      variant="text"
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate()}
    />
  );
}
