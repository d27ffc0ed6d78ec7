import { useRoute } from '@react-navigation/native';
import { useSession } from '../store';

/** What a form knows about its saves. It can outlast the screen. */
export interface FormWork<Input> {
  clientId: string;
  /** What was entered for each try that may have reached the server. */
  unanswered: Input[];
  lastTry?: { entered: Input; outcome: Promise<void> };
  left?: boolean;
}

const unfinished = new Map<string, FormWork<unknown>>();

/** Holds the work of this screen's form, from Back during a save until it is opened again. */
export function useUnfinishedForm<Input>() {
  const { name, params } = useRoute();
  const key = JSON.stringify([useSession().account?.instanceId, name, params]);
  return {
    find: () => unfinished.get(key) as FormWork<Input> | undefined,
    keep: (work: FormWork<Input>) => void unfinished.set(key, work),
    forget(work: FormWork<Input>) {
      if (unfinished.get(key) === work) unfinished.delete(key);
    },
  };
}
