import { zodResolver } from '@hookform/resolvers/zod';
import { pinResetSchema } from '@invoicing/contract/transfer-authorization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CodeField } from '../../components/form/code-field';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { Notice } from '../../components/notice';
import { useDependencies } from '../../dependencies';
import { PIN_MISMATCH } from './pin-confirmation';
import { useResetTransferPin } from './queries';

const formSchema = pinResetSchema
  .extend({ repeatedPin: z.string() })
  .refine((values) => values.repeatedPin === values.newTransferPin, PIN_MISMATCH);

export function ResetPinScreen(): ReactElement {
  const { toasts } = useDependencies();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { identityNumber: '', newTransferPin: '', repeatedPin: '' },
  });
  const resetMutation = useResetTransferPin();
  return (
    <FormScreen
      title="Reset PIN"
      form={form}
      submitLabel="Reset PIN"
      onSubmit={async (body, closeForm) => {
        await resetMutation.mutateAsync({ body });
        toasts.showToast('PIN reset');
        closeForm();
      }}
    >
      <Notice tone="warning" message="For your safety, transfers are paused for 24 hours after a reset." />
      <TextField
        control={form.control}
        name="identityNumber"
        label="BVN or NIN"
        type="digits"
        hint="The one you opened your wallet with."
      />
      <CodeField control={form.control} name="newTransferPin" label="New PIN" isSecret />
      <CodeField control={form.control} name="repeatedPin" label="New PIN again" isSecret />
    </FormScreen>
  );
}
