import type { SessionSummary } from '@invoicing/contract/auth';
import { getLagosDate } from '@invoicing/domain/dates';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { useConfirmation } from '../../components/use-confirmation';
import { useRevokeSession, useSessions } from './queries';
import { usePinPrompt } from './use-pin-prompt';

export function SessionListScreen(): ReactElement {
  const sessionsQuery = useSessions();
  const revokeMutation = useRevokeSession();
  const confirmFirst = useConfirmation();
  const { runAuthorized, pinSheet } = usePinPrompt();

  function renderSession({
    id,
    deviceName,
    isCurrent,
    isTransferAuthorized,
    lastUsedAt,
  }: SessionSummary): ReactElement {
    const name = deviceName ?? 'Unknown phone';
    const confirmRevocation = confirmFirst(
      { title: `Sign out ${name}?`, confirmLabel: 'Sign out', isDestructive: true },
      () => {
        // The screen shows the error of the mutation.
        runAuthorized(() => revokeMutation.mutateAsync({ params: { id } })).catch(() => undefined);
      },
    );
    return (
      <ListRow
        avatar={{ icon: 'phone-portrait-outline' }}
        title={name}
        subtitle={joinDetails(
          isCurrent ? 'This phone' : `Last used: ${formatDay(getLagosDate(new Date(lastUsedAt)))}`,
          isTransferAuthorized && 'can make transfers',
        )}
        trailing={
          !isCurrent && (
            <Button
              label="Sign out"
              accessibilityLabel={`Sign out ${name}`}
              variant="text"
              requiresNetwork
              onPress={confirmRevocation}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title="Signed-in phones" error={revokeMutation.error}>
      <PaginatedList query={sessionsQuery} renderItem={renderSession} emptyState={null} />
      {pinSheet}
    </Screen>
  );
}
