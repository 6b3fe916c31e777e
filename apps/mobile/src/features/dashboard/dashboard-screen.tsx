import type { Dashboard } from '@invoicing/contract/dashboard';
import { getMonthName } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { IncomeExpenseChart } from '../../components/charts/income-expense-chart';
import { Columns } from '../../components/columns';
import { EstimatedRateNote, Footnote } from '../../components/footnote';
import { IconButton } from '../../components/icon-button';
import { QueryBoundary } from '../../components/query-boundary';
import { ScrollContent } from '../../components/screen/scroll-content';
import { TabScreen } from '../../components/screen/tab-screen';
import { StatTile } from '../../components/stat-tile';
import { useLinkTo } from '../../components/use-link-to';
import { NoInvoices } from '../invoices/no-invoices';
import { WalletCard } from '../wallet/wallet-card';
import { AttentionItems } from './attention-items';
import { useDashboard } from './queries';

export function DashboardScreen(): ReactElement {
  const linkTo = useLinkTo();
  const dashboardQuery = useDashboard();
  return (
    <TabScreen
      title={dashboardQuery.data?.businessName ?? 'Dashboard'}
      headerRight={<IconButton icon="settings-outline" accessibilityLabel="Settings" onPress={linkTo('/settings')} />}
    >
      <ScrollContent>
        <QueryBoundary query={dashboardQuery}>
          {(dashboard) => <DashboardContent dashboard={dashboard} />}
        </QueryBoundary>
      </ScrollContent>
    </TabScreen>
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const linkTo = useLinkTo();
  const { tax, overdueNgnKobo } = dashboard;
  const months = dashboard.months.map((month) => ({ ...month, label: getMonthName(month.month).slice(0, 3) }));
  const overdueText = overdueNgnKobo > 0 ? `${formatMoneyShort(overdueNgnKobo)} overdue` : 'Nothing overdue';
  const hasRecentRecords = months.some(({ incomeKobo, expensesKobo }) => incomeKobo + expensesKobo > 0);

  return (
    <>
      <WalletCard wallet={dashboard.wallet}>
        <Button label="New invoice" icon="add" variant="cardPrimary" onPress={linkTo('/invoices/new')} />
      </WalletCard>
      {!dashboard.hasInvoices && !hasRecentRecords && <NoInvoices />}
      <Columns>
        <StatTile
          label="Outstanding"
          value={formatMoneyShort(dashboard.outstandingNgnKobo)}
          caption={overdueText}
          captionColor={overdueNgnKobo > 0 ? 'danger' : 'textMuted'}
          onPress={linkTo('/invoices')}
        />
        <StatTile
          label={`${tax.year} tax estimate`}
          value={tax.taxKobo === null ? 'No estimate' : formatMoneyShort(tax.taxKobo)}
          caption="See breakdown ›"
          captionColor="primary"
          onPress={linkTo(`/tax?year=${tax.year}`)}
        />
      </Columns>
      <AttentionItems dashboard={dashboard} />
      {hasRecentRecords && (
        <>
          <IncomeExpenseChart months={months} />
          <Footnote>As counted for tax: without VAT, and with lasting equipment spread over five years.</Footnote>
        </>
      )}
      {dashboard.isRateEstimated && <EstimatedRateNote />}
    </>
  );
}
