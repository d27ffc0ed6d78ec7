import { endpoints, SECOND } from '@pgc/shared';
import { useEffect, useState } from 'react';
import { toRequestError } from '../../api/request-error';
import { Button, toast, toastError } from '../../components';
import { useClient } from '../../store';
import { startResendCooldown, type Credentials } from './unverified';

export function ResendButton({
  credentials,
  resendAt,
}: {
  credentials: Credentials;
  resendAt: number;
}) {
  const client = useClient();
  const [now, setNow] = useState(Date.now);
  const [busy, setBusy] = useState(false);
  const secondsLeft = Math.ceil((resendAt - now) / SECOND);
  const waiting = secondsLeft > 0;

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [waiting]);

  async function resend() {
    setBusy(true);
    try {
      await client.publicApi().call(endpoints.resendVerification, { body: credentials });
      startResendCooldown();
      toast('A new link is on its way');
    } catch (error) {
      const { retryAfterMs } = toRequestError(error);
      if (retryAfterMs) startResendCooldown(retryAfterMs);
      toastError(error);
    }
    setBusy(false);
  }

  return (
    <Button
      label={waiting ? `Resend in ${secondsLeft} s` : 'Resend the link'}
      variant="outline"
      disabled={waiting}
      busy={busy}
      onPress={() => void resend()}
    />
  );
}
