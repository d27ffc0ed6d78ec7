import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@pgc/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field, FormScreen, toastError, useSubmit } from '../../components';
import { canChooseServer } from '../../native/server-address';
import { findAppLink, hostOf } from '../../navigation/app-links';
import { receiveLink } from '../../navigation/incoming-links';
import type { ScreenProps } from '../../navigation/params';
import { waitingInvite } from '../../navigation/waiting-invite';
import { useAccount } from '../../store';
import { useTheme } from '../../theme';
import { InvitePreview, type FoundInvite } from './InvitePreview';

const TITLE = 'Join a group';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>) {
  const { api, serverUrl } = useAccount();
  const { type } = useTheme();
  const linkedCode = route.params?.code ?? '';
  const [found, setFound] = useState<FoundInvite>();
  const form = useForm({
    resolver: zodResolver(endpoints.previewInvite.body),
    defaultValues: { code: linkedCode },
  });

  async function lookUp(body: { code: string }) {
    setFound({ ...body, ...(await api.call(endpoints.previewInvite, { body })) });
  }
  const lookUpLinkedCode = useEffectEvent(useSubmit(form, lookUp, { title: TITLE }));
  useEffect(() => {
    if (!linkedCode) return;
    lookUpLinkedCode();
    return () => void waitingInvite.forget(serverUrl).catch(toastError);
  }, [linkedCode, serverUrl]);

  function takeTyped(typed: string) {
    const link = findAppLink(typed);
    if (link?.kind !== 'join')
      form.setValue('code', typed, { shouldValidate: form.formState.isSubmitted });
    else if (link.server === serverUrl)
      form.setValue('code', link.secret, { shouldValidate: true });
    else if (canChooseServer) receiveLink(link);
    else
      form.setError('code', {
        message: `That invite is for ${hostOf(link.server)}. Open its link instead.`,
      });
  }

  if (found) return <InvitePreview invite={found} fromLink={linkedCode !== ''} />;
  return (
    <FormScreen title={TITLE} form={form} disposable submitLabel="Find group" onSubmit={lookUp}>
      <Field
        control={form.control}
        name="code"
        label="Invite code"
        hint="Type the 8 letters and digits, or paste the invite link."
        onChangeText={takeTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linkedCode}
        style={type.code}
        submits
      />
    </FormScreen>
  );
}
