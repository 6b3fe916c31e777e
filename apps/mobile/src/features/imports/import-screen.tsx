import type { ImportRecordType } from '@invoicing/contract/imports';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Footnote } from '../../components/footnote';
import { formatCount } from '../../components/format-text';
import { getLatestError } from '../../components/get-latest-error';
import { NoteCard } from '../../components/note-card';
import type { Option } from '../../components/option';
import { ActionBar } from '../../components/screen/action-bar';
import { useCloseScreen } from '../../components/screen/close-button';
import { DetailScreen } from '../../components/screen/detail-screen';
import { SegmentedControl } from '../../components/segmented-control';
import { useDependencies } from '../../dependencies';
import { ImportPreview } from './import-preview';
import { useImportFile } from './queries';

// Android file managers report a CSV file under any of the first four types.
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const TYPE_OPTIONS: Option<ImportRecordType>[] = [
  { value: 'clients', label: 'Clients' },
  { value: 'expenses', label: 'Expenses' },
  { value: 'incomes', label: 'Income' },
];

const RECORD_TYPES: Record<ImportRecordType, { noun: string; columns: string }> = {
  clients: { noun: 'client', columns: 'Name, and if you have them Email, Phone and Address.' },
  expenses: {
    noun: 'expense',
    columns:
      'Date and Amount, and if you have them Currency, Category and Description. Put the day first in dates, like 27/03/2026.',
  },
  incomes: {
    noun: 'income record',
    columns:
      'Date and Amount, and if you have them Currency and Description. Put the day first in dates, like 27/03/2026.',
  },
};

export function ImportScreen(): ReactElement {
  const { files } = useDependencies();
  const closeScreen = useCloseScreen();
  const [recordType, setRecordType] = useState<ImportRecordType>('expenses');
  const importMutation = useImportFile();
  const pickMutation = useMutation({
    mutationFn: files.pickDocument,
    onSuccess(file) {
      if (file) {
        importMutation.mutate({ recordType, file, dryRun: true });
      }
    },
  });
  const { noun, columns } = RECORD_TYPES[recordType];
  const { data: result, variables: request } = importMutation;

  if (result && !request.dryRun) {
    return (
      <DetailScreen
        title="Import"
        isRefreshable={false}
        footer={
          <ActionBar>
            <Button label="Done" onPress={closeScreen} />
          </ActionBar>
        }
      >
        <EmptyState
          icon="checkmark"
          title={`${formatCount(result.importedCount, noun)} imported`}
          message="No e-mails were sent."
        />
      </DetailScreen>
    );
  }

  const pickButton = {
    requiresNetwork: true,
    isLoading: importMutation.isPending,
    onPress: () => {
      pickMutation.mutate(MIME_TYPES);
    },
  };
  const canImport = result !== undefined && result.importedCount > 0;
  return (
    <DetailScreen
      title="Import"
      isRefreshable={false}
      error={getLatestError([importMutation, pickMutation])}
      footer={
        <ActionBar>
          {canImport ? (
            <Button
              label={`Import ${formatCount(result.importedCount, noun)}`}
              requiresNetwork
              onPress={() => {
                importMutation.mutate({ ...request, dryRun: false });
              }}
            />
          ) : (
            <Button {...pickButton} label="Choose a file" icon="document-outline" />
          )}
        </ActionBar>
      }
    >
      <SegmentedControl
        accessibilityLabel="What to import"
        options={TYPE_OPTIONS}
        value={recordType}
        onChange={(selectedType) => {
          setRecordType(selectedType);
          importMutation.reset();
        }}
      />
      {result ? (
        <ImportPreview fileName={request.file.name} result={result} />
      ) : (
        <>
          <NoteCard title="Your CSV or Excel file needs these columns" text={columns} />
          <Footnote>You see a preview before anything is saved.</Footnote>
        </>
      )}
      {canImport && <Button {...pickButton} label="Choose another file" variant="text" />}
    </DetailScreen>
  );
}
