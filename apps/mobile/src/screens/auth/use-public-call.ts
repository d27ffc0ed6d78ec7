import { useEffect, useEffectEvent, useState } from 'react';
import type { Api } from '../../api/create-api';
import { toRequestError, type RequestError } from '../../api/request-error';
import { useClient } from '../../store';

interface Outcome<Answer> {
  data?: Answer;
  error?: RequestError;
}

/** One request when the screen opens. It carries no session, and is neither cached nor repeated. */
export function usePublicCall<Answer>(request: (api: Api) => Promise<Answer>) {
  const client = useClient();
  const [outcome, setOutcome] = useState<Outcome<Answer>>({});

  function send() {
    request(client.publicApi()).then(
      (data) => setOutcome({ data }),
      (error) => setOutcome({ error: toRequestError(error) }),
    );
  }
  const sendOnOpening = useEffectEvent(send);
  useEffect(() => sendOnOpening(), []);

  const retry = () => {
    setOutcome({});
    send();
  };
  return { ...outcome, retry };
}
