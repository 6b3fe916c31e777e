import type { Profile } from '@invoicing/contract/profile';
import type { ReactElement } from 'react';
import { ValueCard } from '../../components/card';
import { ErrorNotice } from '../../components/notice';
import { getCurrentMonth } from '../../components/period-selector';
import { OptionSheet } from '../../components/sheet/option-sheet';
import { SwitchRow } from '../../components/switch-row';
import { useDisclosure } from '../../components/use-disclosure';
import { useOfflineReason } from '../../components/use-offline-reason';
import { ValueRow } from '../../components/value-row';
import { useUpdateProfile } from '../profile/queries';

/** Tax records must be kept for six years. */
const SELECTABLE_YEAR_COUNT = 7;

export function Preferences({ profile }: { profile: Profile }): ReactElement {
  const yearSheet = useDisclosure();
  const updateMutation = useUpdateProfile();
  const offlineReason = useOfflineReason(true);
  const years = Array.from({ length: SELECTABLE_YEAR_COUNT }, (_, index) => getCurrentMonth().year - index);
  const yearOptions = [
    { value: null, label: 'Current year' },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];

  return (
    <ValueCard>
      <SwitchRow
        label="Automatic reminders"
        hint="E-mail clients on the due date, and 3 and 10 days after."
        requiresNetwork
        value={profile.shouldSendReminders}
        onChange={(shouldSendReminders) => {
          updateMutation.mutate({ body: { shouldSendReminders } });
        }}
      />
      <ValueRow
        label="Tax year"
        caption={offlineReason}
        value={String(profile.taxYear ?? 'Current year')}
        onPress={offlineReason === undefined ? yearSheet.open : undefined}
      />
      <ErrorNotice error={updateMutation.error} />
      {yearSheet.isOpen && (
        <OptionSheet
          title="Open Tax on"
          options={yearOptions}
          value={profile.taxYear}
          onClose={yearSheet.close}
          onChange={(taxYear) => {
            updateMutation.mutate({ body: { taxYear } });
          }}
        />
      )}
    </ValueCard>
  );
}
