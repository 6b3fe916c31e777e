import type { RecurringInvoice, RecurringInvoiceChanges } from '@invoicing/contract/recurring-invoices';
import { formatShortDate } from '@invoicing/domain/format-date';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { formatCount } from '../../components/format-text';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { Summary } from '../../components/summary';
import { SwitchRow } from '../../components/switch-row';
import { useConfirmation } from '../../components/use-confirmation';
import { ValueRow } from '../../components/value-row';
import { useSchedule, useUpdateSchedule } from './queries';
import { FREQUENCY_LABELS, SCHEDULE_BADGES, SEND_SWITCH } from './schedule-labels';

export function ScheduleScreen({ scheduleId }: { scheduleId: string }): ReactElement {
  const scheduleQuery = useSchedule(scheduleId);
  return (
    <QueryScreen title="Recurring invoice" query={scheduleQuery}>
      {(schedule) => <ScheduleDetail schedule={schedule} />}
    </QueryScreen>
  );
}

function ScheduleDetail({ schedule }: { schedule: RecurringInvoice }): ReactElement {
  const confirmFirst = useConfirmation();
  const updateMutation = useUpdateSchedule();
  const { status } = schedule;
  const isActive = status === 'active';

  function updateSchedule(body: RecurringInvoiceChanges): void {
    updateMutation.mutate({ params: { id: schedule.id }, body });
  }

  const confirmEnd = confirmFirst(
    {
      title: 'End this recurring invoice?',
      message: 'The invoices it has already made stay.',
      confirmLabel: 'End',
      isDestructive: true,
    },
    () => {
      updateSchedule({ status: 'ended' });
    },
  );

  return (
    <DetailScreen
      title="Recurring invoice"
      error={updateMutation.error}
      footer={
        status !== 'ended' && (
          <ActionBar>
            <Button label="End" variant="danger" requiresNetwork onPress={confirmEnd} />
            <Button
              label={isActive ? 'Pause' : 'Resume'}
              requiresNetwork
              isLoading={updateMutation.isPending}
              onPress={() => {
                updateSchedule({ status: isActive ? 'paused' : 'active' });
              }}
            />
          </ActionBar>
        )
      }
    >
      <Summary
        label={`${FREQUENCY_LABELS[schedule.frequency]} to ${schedule.clientName}`}
        amountMinor={schedule.totalMinor}
        currency={schedule.currency}
        badge={SCHEDULE_BADGES[status]}
      />
      <ValueCard>
        {isActive && <ValueRow label="Next invoice" value={formatShortDate(schedule.nextDate)} />}
        <ValueRow label="Time to pay" value={formatCount(schedule.paymentTermDays, 'day')} />
        {status !== 'ended' && (
          <SwitchRow
            {...SEND_SWITCH}
            requiresNetwork
            value={schedule.shouldSend}
            onChange={(shouldSend) => {
              updateSchedule({ shouldSend });
            }}
          />
        )}
      </ValueCard>
    </DetailScreen>
  );
}
