import { zodResolver } from '@hookform/resolvers/zod';
import { pinEntrySchema } from '@invoicing/contract/transfer-authorization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '../../components/form/code-field';
import { submitForm } from '../../components/form/submit-form';
import { Sheet } from '../../components/sheet/sheet';
import { SheetForm } from '../../components/sheet/sheet-form';
import { useAuthorizeSession } from './queries';

export function PinSheet({ onClose }: { onClose: (isAuthorized: boolean) => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(pinEntrySchema), defaultValues: { transferPin: '' } });
  const authorizeMutation = useAuthorizeSession();

  async function submitPin(body: { transferPin: string }): Promise<void> {
    await authorizeMutation.mutateAsync({ body }).finally(() => {
      form.resetField('transferPin');
    });
    onClose(true);
  }

  return (
    <Sheet
      title="Enter your transfer PIN"
      onClose={() => {
        onClose(false);
      }}
    >
      <SheetForm form={form} submitLabel="Confirm" onSubmit={submitPin}>
        <CodeField
          control={form.control}
          name="transferPin"
          label="Transfer PIN"
          hint="Forgot it? You can reset it in Settings."
          isSecret
          autoFocus
          onComplete={() => void submitForm(form, submitPin)}
        />
      </SheetForm>
    </Sheet>
  );
}
