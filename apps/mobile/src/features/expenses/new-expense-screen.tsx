import { expenseFieldsSchema } from '@invoicing/contract/expenses';
import { formatMoney } from '@invoicing/domain/format-money';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/form/form-screen';
import { SwitchField } from '../../components/form/switch-field';
import type { CloseForm } from '../../components/form/use-discard-guard';
import { useRecordId } from '../../components/form/use-record-id';
import { OutboxNotice, useDiscardMenu } from '../../components/outbox-status';
import type { NewImage } from '../../offline/outbox';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { useFindRecordName } from '../../session/use-find-record-name';
import { useOutbox } from '../../session/use-outbox';
import { ImageField } from '../receipt-images/image-field';
import { useIsPickingImages } from '../receipt-images/image-picker-buttons';
import { ConfirmTransferScreen, type TransferDraft } from '../transfers/confirm-transfer-screen';
import { useFetchVendor } from '../vendors/queries';
import { useWallet } from '../wallet/queries';
import { classificationSchema } from './classification-fields';
import { ExpenseFormFields, type ExpenseFormOutput, useExpenseForm } from './expense-form';

/** With `entry`, edits an expense that is not on the server yet. */
export function NewExpenseScreen({ entry }: { entry?: OutboxEntry<'expense'> }): ReactElement {
  const outbox = useOutbox();
  const newId = useRecordId();
  const id = entry?.id ?? newId;
  const form = useExpenseForm(entry?.body);
  const findName = useFindRecordName();
  const fetchVendor = useFetchVendor();
  const menuActions = useDiscardMenu(entry, 'Expense');
  const [images, setImages] = useState<NewImage[]>([]);
  const [transferDraft, setTransferDraft] = useState<TransferDraft | null>(null);
  const isPickingImages = useIsPickingImages();
  const shouldPayNow = useWatch({ control: form.control, name: 'shouldPayNow' });

  async function submitExpense(values: ExpenseFormOutput, closeForm: CloseForm): Promise<void> {
    const { vendorId, amountMinor, note } = values;
    if (values.shouldPayNow && vendorId) {
      const { bankCode, accountNumber } = await fetchVendor(vendorId);
      setTransferDraft({
        bankCode,
        accountNumber,
        vendorId,
        note,
        amountKobo: amountMinor,
        expense: { ...classificationSchema.parse(values), id },
      });
    } else {
      await outbox.saveRecord(
        {
          type: 'expense',
          body: { ...expenseFieldsSchema.parse(values), id },
          names: { vendorName: findName(vendorId) },
        },
        images,
      );
      closeForm();
    }
  }

  if (transferDraft) {
    return (
      <ConfirmTransferScreen
        draft={transferDraft}
        images={images}
        onBack={() => {
          setTransferDraft(null);
        }}
      />
    );
  }
  return (
    <FormScreen
      title={entry ? 'Edit expense' : 'New expense'}
      menuActions={menuActions}
      form={form}
      hasUnsavedChanges={images.length > 0}
      submitLabel={shouldPayNow ? 'Continue' : 'Save expense'}
      requiresNetwork={shouldPayNow}
      isSubmitDisabled={isPickingImages}
      onSubmit={submitExpense}
    >
      {entry && <OutboxNotice entry={entry} />}
      <ExpenseFormFields form={form}>
        {!entry && <PayNowField form={form} />}
        <ImageField expenseId={id} images={images} onChange={setImages} />
      </ExpenseFormFields>
    </FormScreen>
  );
}

function PayNowField({ form }: { form: ReturnType<typeof useExpenseForm> }): ReactElement {
  const wallet = useWallet().data;
  const isActive = wallet?.status === 'active';
  return (
    <SwitchField
      control={form.control}
      name="shouldPayNow"
      label="Pay now from wallet"
      hint={isActive ? `You have ${formatMoney(wallet.balanceKobo)}.` : 'Needs an active wallet.'}
      isDisabled={!isActive}
      requiresNetwork
    />
  );
}
