import { describeImportError } from '@invoicing/contract/import-errors';
import type { ImportError, ImportResult } from '@invoicing/contract/imports';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { Footnote } from '../../components/footnote';
import { formatCount, joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';

const ERROR_PAGE_SIZE = 30;

export function ImportPreview({ fileName, result }: { fileName: string; result: ImportResult }): ReactElement {
  const { errors, preview, importedCount, duplicateCount } = result;
  if (errors.length > 0) {
    return <ImportErrors fileName={fileName} errors={errors} />;
  }
  return (
    <>
      <Notice
        tone="info"
        title={fileName}
        message={joinDetails(
          formatCount(importedCount, 'new row'),
          duplicateCount > 0 && `${formatCount(duplicateCount, 'row')} already imported`,
        )}
      />
      {preview.length > 0 && (
        <ListCard>
          {preview.map(({ rowNumber, ...row }) => (
            <ListRow key={rowNumber} {...row} />
          ))}
        </ListCard>
      )}
      {importedCount > preview.length && (
        <Footnote>And {formatCount(importedCount - preview.length, 'more row')}.</Footnote>
      )}
    </>
  );
}

function ImportErrors({ fileName, errors }: { fileName: string; errors: ImportError[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(ERROR_PAGE_SIZE);
  return (
    <>
      <Notice
        tone="danger"
        shouldAnnounce
        title={`${formatCount(errors.length, 'problem')} in ${fileName}`}
        message="Nothing was imported. Fix the file, then choose it again."
      />
      <ListCard>
        {errors.slice(0, visibleCount).map((error, index) => (
          <ListRow key={index} title={`Row ${error.rowNumber}`} subtitle={describeImportError(error)} isMultiline />
        ))}
      </ListCard>
      {errors.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => {
            setVisibleCount(visibleCount + ERROR_PAGE_SIZE);
          }}
        />
      )}
    </>
  );
}
