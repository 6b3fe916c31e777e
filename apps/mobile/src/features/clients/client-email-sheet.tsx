import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@invoicing/contract/fields';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../components/form/text-field';
import { Sheet } from '../../components/sheet/sheet';
import { SheetForm } from '../../components/sheet/sheet-form';
import { useUpdateClient } from './queries';

const clientEmailSchema = z.object({ email: emailSchema });

interface ClientEmailSheetProps {
  clientId: string;
  /** Sends the e-mail, once the address is saved. */
  onSend: () => Promise<unknown>;
  onClose: () => void;
}

export function ClientEmailSheet({ clientId, onSend, onClose }: ClientEmailSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(clientEmailSchema), defaultValues: { email: '' } });
  const updateMutation = useUpdateClient();
  return (
    <Sheet title="Where should we send it?" onClose={onClose}>
      <SheetForm
        form={form}
        submitLabel="Save and send"
        onSubmit={async (body) => {
          await updateMutation.mutateAsync({ params: { id: clientId }, body });
          await onSend();
          onClose();
        }}
      >
        <TextField
          control={form.control}
          name="email"
          label="Client's e-mail"
          type="email"
          returnKeyType="done"
          autoFocus
        />
      </SheetForm>
    </Sheet>
  );
}
