import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { Notice } from '../../components/notice';
import { useLinkTo } from '../../components/use-link-to';
import { useOutbox, useQueuedEntries } from '../../session/use-outbox';

/** An upload fails in the background, when the user is no longer on its expense. */
export function RejectedImageNotices(): ReactElement[] {
  const linkTo = useLinkTo();
  const outbox = useOutbox();
  return useQueuedEntries('image').flatMap((entry) =>
    entry.rejectionReason === null ? (
      []
    ) : (
      <Notice key={entry.id} tone="danger" title="A receipt photo wasn't saved" message={entry.rejectionReason}>
        <Columns>
          <Button label="Discard photo" variant="secondary" onPress={() => void outbox.discardEntry(entry)} />
          <Button label="Open expense" variant="secondary" onPress={linkTo(`/expenses/${entry.body.expenseId}`)} />
        </Columns>
      </Notice>
    ),
  );
}
