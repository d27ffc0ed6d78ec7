import { create } from 'zustand';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { toastError } from './toast';

interface Question {
  title: string;
  /** What will happen. */
  message: string;
  action: string;
  cancel?: string;
}

const useQuestion = create<{ open: (Question & { resolve: (agreed: boolean) => void }) | null }>(
  () => ({ open: null }),
);

function answer(agreed: boolean) {
  useQuestion.getState().open?.resolve(agreed);
  useQuestion.setState({ open: null });
}

/** Withdraws the open question, if any, as if it had been declined. */
export const dismissQuestion = () => answer(false);

/** Asks in a sheet. Resolves to true only if the action was chosen. */
export function confirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

/** Asks, does the work if agreed, and says why if it fails. */
export function confirmThen(question: Question, work: () => Promise<unknown>) {
  confirm(question)
    .then((agreed) => agreed && work())
    .catch(toastError);
}

export function QuestionHost() {
  const styles = useStyles();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet key={open.title} title={open.title} onClose={dismissQuestion}>
      <Text color="muted" align="left" style={styles.message}>
        {open.message}
      </Text>
      <Button label={open.action} onPress={() => answer(true)} />
      <Button label={open.cancel ?? 'Cancel'} variant="outline" onPress={dismissQuestion} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ message: { marginBottom: space.lg } }));
