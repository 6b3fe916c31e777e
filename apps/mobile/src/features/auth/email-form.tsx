import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeRequestSchema } from '@invoicing/contract/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardLayout } from '../../components/form/keyboard-layout';
import { SubmitButton } from '../../components/form/submit-button';
import { submitForm } from '../../components/form/submit-form';
import { TextField } from '../../components/form/text-field';
import { Notice } from '../../components/notice';
import { useSessionContext } from '../../session/use-session';
import { useRequestSignInCode } from './queries';
import { WelcomeBanner } from './welcome-banner';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { state } = useSessionContext();
  const form = useForm({ resolver: zodResolver(signInCodeRequestSchema), defaultValues: { email: initialEmail } });
  const codeMutation = useRequestSignInCode();

  async function sendCode({ email }: { email: string }): Promise<void> {
    await codeMutation.mutateAsync({ body: { email } });
    onCodeSent(email);
  }

  return (
    <KeyboardLayout footer={<SubmitButton form={form} submitLabel="Sign in" onSubmit={sendCode} />}>
      <WelcomeBanner />
      {state.status === 'expired' && (
        <Notice tone="info" message="You were signed out. Sign in again to continue. Nothing you saved is lost." />
      )}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        type="email"
        placeholder="you@example.com"
        hint="We'll e-mail you a 6-digit code. If you're new, it also creates your account."
        returnKeyType="go"
        onSubmitEditing={() => void submitForm(form, sendCode)}
      />
    </KeyboardLayout>
  );
}
