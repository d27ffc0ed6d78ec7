import { SECOND } from '@pgc/shared';
import { useEffect, useState } from 'react';
import { Button, EmptyState, Pending } from '../components';
import { reloadPage } from '../native/page';

const PATIENCE_MS = 10 * SECOND;

/** Shown until the stored session is open. Starting goes on behind the message. */
export function Starting() {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isLate) return <Pending />;
  const advice = reloadPage
    ? "Check your connection, and close this app's other tabs."
    : 'Close the app and open it again.';
  return (
    <EmptyState
      icon="clock"
      title="This is taking longer than usual"
      message={`${advice} Nothing was erased.`}
    >
      {reloadPage && <Button label="Try again" variant="outline" onPress={reloadPage} />}
    </EmptyState>
  );
}
