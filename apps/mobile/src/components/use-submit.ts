import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { describeError, RequestError, toRequestError } from '../api/request-error';
import { newId } from '../native/new-id';
import { useConnection } from '../store';
import { toast, toastError } from './toast';
import { useUnfinishedForm, type FormWork } from './unfinished-forms';

/** Submits the enclosing form, for the Enter key of its last field. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export interface Submission<Output> {
  /** The same on every try, so that a create can be repeated. */
  clientId: string;
  /** An earlier try with other values got no answer. A create may return what that one made. */
  revised: boolean;
  /** Only the fields that the person changed, so that an edit overwrites nobody else's. */
  changes: Partial<Output>;
}

export type Save<Output> = (values: Output, submission: Submission<Output>) => Promise<unknown>;

/** For a revised create that cannot be amended. The form stays, and its next try is a new one. */
export class AlreadyCreatedError extends Error {
  constructor(noun: string) {
    super(
      `The ${noun} was created before your changes. Go back to see it, or create this one too.`,
    );
  }
}

export interface SubmitOptions<Output> {
  title: string;
  /** If it is left during a save that then fails, it opens again as it was. Not for passwords. */
  resumable?: boolean;
  /** A last question about valid values. False leaves the form as it is. */
  confirmSubmit?: (values: Output) => boolean | Promise<boolean>;
}

const wasRefused = (error: unknown) =>
  error instanceof RequestError && error.status >= 400 && error.status < 500;

/**
 * Validates, then saves, once at a time. A refusal lands beside the field that it names, or else in
 * `errors.root`, and the form keeps what was typed.
 */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  save: Save<Output>,
  { title, resumable = false, confirmSubmit }: SubmitOptions<Output>,
): () => void {
  const unfinished = useUnfinishedForm<Input>();
  const [resumed] = useState(() => (resumable ? unfinished.find() : undefined));
  const work = useRef<FormWork<Input>>(resumed ?? { clientId: newId(), unanswered: [] });
  const running = useRef(false);
  useErrorsFollowCauses(form);

  function showFailure(error: unknown) {
    const { field, code: type, message } = toRequestError(error);
    const typed: unknown = field && form.getValues()[field];
    if (typeof typed !== 'string') form.setError('root', { type, message });
    else form.setError(field as Path<Input>, { type, message }, { shouldFocus: true });
  }

  async function attempt(values: Output, entered: Input) {
    const { current } = work;
    const differs = (other: FieldValues, name: string) =>
      JSON.stringify(other[name]) !== JSON.stringify(entered[name]);
    // The server holds what the form opened with, or what any unanswered try sent.
    const held = [form.formState.defaultValues ?? {}, ...current.unanswered];
    const changed = Object.entries(values).filter(([name]) => held.some((it) => differs(it, name)));
    try {
      await save(values, {
        clientId: current.clientId,
        revised: current.unanswered.some((it) => changed.some(([name]) => differs(it, name))),
        changes: Object.fromEntries(changed) as Partial<Output>,
      });
      unfinished.forget(current);
      current.lastTry = undefined;
      form.reset(entered, { keepValues: true });
      if (current.left && resumable) toast(`${title}: saved`);
    } catch (error) {
      if (error instanceof AlreadyCreatedError) {
        Object.assign(current, { clientId: newId(), unanswered: [] });
      } else if (!wasRefused(error)) current.unanswered.push(entered);
      const advice = resumable ? '\nOpen it again to find what you entered.' : '';
      if (current.left) toastError(`${title} failed: ${describeError(error)}${advice}`);
      throw error;
    }
  }

  function run(task: (values: Output) => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    void form
      .handleSubmit((values) => task(values).catch(showFailure))()
      .finally(() => (running.current = false));
  }

  function startAfresh() {
    if (work.current.left) return;
    work.current = { clientId: newId(), unanswered: [] };
    form.reset();
    toast(`${title}: saved`);
  }

  const open = useEffectEvent(() => {
    const { current } = work;
    const { lastTry } = current;
    current.left = false;
    unfinished.forget(current);
    if (lastTry) {
      form.reset(lastTry.entered, { keepDefaultValues: true });
      run(() => lastTry.outcome.then(startAfresh));
    }
    return () => {
      work.current.left = true;
      if (resumable && running.current && work.current.lastTry) unfinished.keep(work.current);
    };
  });
  useEffect(() => open(), []);

  return () =>
    run(async (values) => {
      if (confirmSubmit && !(await confirmSubmit(values))) return;
      const entered = JSON.parse(JSON.stringify(form.getValues())) as Input;
      const outcome = attempt(values, entered);
      work.current.lastTry = { entered, outcome };
      return outcome;
    });
}

/** One field's error can depend on another field, and "You're offline" on the connection. */
function useErrorsFollowCauses<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
) {
  const { offline } = useConnection();
  const { isSubmitted, errors } = useFormState({ control: form.control });
  useEffect(() => {
    if (!isSubmitted) return;
    let last = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (last === JSON.stringify(values)) return;
        last = JSON.stringify(values);
        void form.trigger();
      },
    });
  }, [form, isSubmitted]);

  const onConnected = useEffectEvent(() => {
    if (errors.root?.type === 'offline') form.clearErrors('root');
  });
  useEffect(() => {
    if (!offline) onConnected();
  }, [offline]);
}
