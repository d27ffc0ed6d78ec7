import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Pending, TextField } from '../../components';
import type { PdfState, PdfViewProps, Reader } from '../../native/reader';
import { makeStyles } from '../../theme';

export function PdfDocument({
  reader,
  state,
  ...view
}: PdfViewProps & { reader: Reader; state: PdfState }) {
  const styles = useStyles();
  const { onState } = view;
  return (
    <View style={styles.desk}>
      {state.status !== 'no_reader' && <reader.PdfView {...view} />}
      {state.status !== 'open' && (
        <ScrollView
          style={[StyleSheet.absoluteFill, styles.cover]}
          contentContainerStyle={styles.notice}
        >
          {state.status === 'opening' && <Pending />}
          {state.status === 'locked' && <PasswordPrompt {...state} />}
          {state.status === 'damaged' && (
            <EmptyState
              icon="alert"
              title="Couldn't show this"
              message="The file may be damaged. You can still save it, and try another app."
            />
          )}
          {state.status === 'no_reader' && (
            <EmptyState
              icon="offline"
              title="Couldn't show this"
              message="The reader hasn't finished downloading. Try again with a connection, or save the file."
            >
              <Button
                label="Try again"
                variant="outline"
                onPress={() => onState({ status: 'opening' })}
              />
            </EmptyState>
          )}
        </ScrollView>
      )}
    </View>
  );
}

function PasswordPrompt({ wasWrong, unlock }: Extract<PdfState, { status: 'locked' }>) {
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<string>();
  function submit() {
    if (password === '' || password === tried) return;
    setTried(password);
    unlock(password);
  }
  return (
    <EmptyState
      icon="lock"
      title="This file is locked"
      message="Whoever sent it can tell you its password."
    >
      <TextField
        label="The file's password"
        secureTextEntry
        autoFocus
        // Keeps a password manager from offering, or replacing, the account's password.
        autoComplete="one-time-code"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={wasWrong && password === tried ? "That password isn't right" : undefined}
      />
      <Button label="Open" disabled={password === ''} onPress={submit} />
    </EmptyState>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  desk: { flex: 1, backgroundColor: colors.pressed },
  cover: { backgroundColor: colors.page },
  notice: { flexGrow: 1 },
}));
