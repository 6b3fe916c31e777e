import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@invoicing/contract/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { CodeField } from '../../components/form/code-field';
import { KeyboardLayout } from '../../components/form/keyboard-layout';
import { SubmitButton } from '../../components/form/submit-button';
import { submitForm } from '../../components/form/submit-form';
import { ErrorNotice } from '../../components/notice';
import { Summary } from '../../components/summary';
import { useBackButton } from '../../components/use-back-button';
import { useDependencies } from '../../dependencies';
import { useSessionContext } from '../../session/use-session';
import { useCreateSession, useRequestSignInCode } from './queries';

const codeSchema = signInSchema.pick({ code: true });

export function CodeForm({ email, onCancel }: { email: string; onCancel: () => void }): ReactElement {
  const { deviceName, toasts } = useDependencies();
  const { manager } = useSessionContext();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const sessionMutation = useCreateSession();
  const codeMutation = useRequestSignInCode();
  useBackButton(onCancel);

  async function signIn({ code }: { code: string }): Promise<void> {
    const { token, profile } = await sessionMutation.mutateAsync({ body: { email, code, deviceName } });
    await manager.signIn(token, profile);
  }

  function resendCode(): void {
    codeMutation.mutate(
      { body: { email } },
      {
        onSuccess: () => {
          form.reset();
          toasts.showToast('New code sent');
        },
      },
    );
  }

  return (
    <KeyboardLayout footer={<SubmitButton form={form} submitLabel="Continue" onSubmit={signIn} />}>
      <Summary
        avatar={{ icon: 'mail-unread-outline' }}
        title="Check your e-mail"
        caption={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <CodeField
        control={form.control}
        name="code"
        label="6-digit code"
        autoFocus
        onComplete={() => void submitForm(form, signIn)}
      />
      <ErrorNotice error={codeMutation.error} />
      <View>
        <Button label="Send a new code" variant="text" isLoading={codeMutation.isPending} onPress={resendCode} />
        <Button label="Use another e-mail" variant="text" onPress={onCancel} />
      </View>
    </KeyboardLayout>
  );
}
