import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../api/error-messages';
import { getFieldText } from '../../components/form/field';
import { SelectField } from '../../components/form/select-field';
import { TextField } from '../../components/form/text-field';
import { Notice } from '../../components/notice';
import { useBanks, useResolvedAccount } from './queries';

interface BankAccountFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  bankCodeName: FieldPath<Values>;
  accountNumberName: FieldPath<Values>;
}

/** A bank and an account number, above the name that the bank reports for them. */
export function BankAccountFields<Values extends FieldValues, Output>({
  control,
  bankCodeName,
  accountNumberName,
}: BankAccountFieldsProps<Values, Output>): ReactElement {
  const bankCode = getFieldText(useWatch({ control, name: bankCodeName }));
  const accountNumber = getFieldText(useWatch({ control, name: accountNumberName }));
  const banksQuery = useBanks();
  const accountQuery = useResolvedAccount({ bankCode, accountNumber });
  const options = (banksQuery.data?.items ?? []).map(({ code, name }) => ({ value: code, label: name }));
  const failedQuery = [banksQuery, accountQuery].find((query) => query.isLoadingError && !query.isFetching);

  return (
    <>
      <SelectField
        control={control}
        name={bankCodeName}
        label="Bank"
        placeholder="Choose a bank"
        searchPlaceholder="Search banks"
        options={options}
      />
      <TextField
        control={control}
        name={accountNumberName}
        label="Account number"
        type="digits"
        placeholder="10 digits"
      />
      {accountQuery.isLoading && <Notice tone="neutral" icon="search-outline" message="Checking the account name…" />}
      {accountQuery.data && (
        <Notice tone="success" title={accountQuery.data.accountName} message="The name on this account" />
      )}
      {failedQuery && (
        <Notice
          tone="danger"
          shouldAnnounce
          message={getErrorMessage(failedQuery.error)}
          action={{ label: 'Retry', variant: 'secondary', onPress: () => void failedQuery.refetch() }}
        />
      )}
    </>
  );
}
