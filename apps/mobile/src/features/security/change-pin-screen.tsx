import { zodResolver } from '@hookform/resolvers/zod';
import { pinChangeSchema } from '@invoicing/contract/transfer-authorization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CodeField } from '../../components/form/code-field';
import { FormScreen } from '../../components/form/form-screen';
import { useDependencies } from '../../dependencies';
import { PIN_MISMATCH } from './pin-confirmation';
import { useChangeTransferPin } from './queries';

const formSchema = pinChangeSchema
  .extend({ repeatedPin: z.string() })
  .refine((values) => values.repeatedPin === values.newTransferPin, PIN_MISMATCH);

export function ChangePinScreen(): ReactElement {
  const { toasts } = useDependencies();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { transferPin: '', newTransferPin: '', repeatedPin: '' },
  });
  const changeMutation = useChangeTransferPin();
  return (
    <FormScreen
      title="Change PIN"
      form={form}
      submitLabel="Change PIN"
      onSubmit={async (body, closeForm) => {
        await changeMutation.mutateAsync({ body });
        toasts.showToast('PIN changed');
        closeForm();
      }}
    >
      <CodeField control={form.control} name="transferPin" label="Current PIN" isSecret autoFocus />
      <CodeField control={form.control} name="newTransferPin" label="New PIN" isSecret />
      <CodeField control={form.control} name="repeatedPin" label="New PIN again" isSecret />
    </FormScreen>
  );
}
