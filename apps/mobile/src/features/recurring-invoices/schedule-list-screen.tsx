import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FloatingButton } from '../../components/floating-button';
import { getToday } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { useLinkTo } from '../../components/use-link-to';
import { useSchedules } from './queries';
import { FREQUENCY_LABELS, SCHEDULE_BADGES } from './schedule-labels';

export function ScheduleListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const schedulesQuery = useSchedules();
  return (
    <Screen title="Recurring invoices">
      <PaginatedList
        query={schedulesQuery}
        renderItem={({ id, clientName, frequency, status, nextDate, totalMinor, currency }) => (
          <ListRow
            avatar={{ name: clientName }}
            title={clientName}
            subtitle={joinDetails(
              FREQUENCY_LABELS[frequency],
              status === 'active' && `next ${formatShortDate(nextDate, getToday())}`,
            )}
            value={formatMoney(totalMinor, currency)}
            badge={SCHEDULE_BADGES[status]}
            onPress={linkTo(`/recurring-invoices/${id}`)}
          />
        )}
        emptyState={
          <EmptyState
            icon="repeat-outline"
            title="No recurring invoices"
            message="Bill a retainer every week or month without having to remember."
            action={{ label: 'Repeat an invoice', onPress: linkTo('/recurring-invoices/new') }}
          />
        }
      />
      <FloatingButton accessibilityLabel="New recurring invoice" onPress={linkTo('/recurring-invoices/new')} />
    </Screen>
  );
}
