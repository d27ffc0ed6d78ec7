import { endpoints } from '@pgc/shared';
import { useRef } from 'react';
import { createApi } from '../../api/create-api';
import { toRequestError } from '../../api/request-error';
import { useClient, useSession } from '../../store';
import type { Credentials } from './unverified';

/** A change of password cannot be repeated, so after a lost answer the new password is tried. */
export function usePasswordChange() {
  const client = useClient();
  const { serverUrl } = useSession();
  const answerWasLost = useRef(false);

  async function signsIn(body: Credentials) {
    const session = await client
      .publicApi()
      .call(endpoints.signIn, { body })
      .catch(() => null);
    if (session) createApi(serverUrl, session).call(endpoints.signOut).catch(console.warn);
    return session !== null;
  }

  return async (wanted: Credentials, change: () => Promise<unknown>): Promise<void> => {
    try {
      await change();
    } catch (error) {
      const { status } = toRequestError(error);
      answerWasLost.current ||= status === 0 || status >= 500;
      if (!answerWasLost.current || !(await signsIn(wanted))) throw error;
    }
  };
}
