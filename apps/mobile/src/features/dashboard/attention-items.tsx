import type { TransactionDetail } from '@invoicing/contract/credits';
import type { Dashboard } from '@invoicing/contract/dashboard';
import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import { getReturnDueDate } from '@invoicing/domain/tax-rules';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/card';
import { getToday } from '../../components/format-day';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { useLinkTo } from '../../components/use-link-to';
import { describeCredit } from '../credits/describe-credit';
import { DuplicateQuestionNotice } from '../credits/duplicate-question-notice';
import { SuggestionNotice } from '../credits/suggestion-notice';

export function AttentionItems({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const linkTo = useLinkTo();
  const { duplicateQuestions, expensesInReview, previousYearTax } = dashboard;
  // A credit that may be a duplicate is not offered for an invoice until that question is answered.
  const credits = dashboard.unassignedCredits.filter(({ id }) =>
    duplicateQuestions.every(({ creditId }) => creditId !== id),
  );

  return (
    <>
      {duplicateQuestions.map((question) => (
        <DuplicateQuestionNotice key={question.creditId} question={question} />
      ))}
      {credits.map((credit) => (
        <UnassignedCreditNotice key={credit.id} credit={credit} />
      ))}
      {expensesInReview.map(({ id, amountNgnKobo }) => (
        <Notice
          key={id}
          tone="warning"
          title={`A ${formatMoneyShort(amountNgnKobo)} transfer failed`}
          message="Keep or delete its expense."
          action={{ label: 'Review', onPress: linkTo(`/expenses/${id}`) }}
        />
      ))}
      {previousYearTax && <PreviousYearNotice {...previousYearTax} />}
    </>
  );
}

function UnassignedCreditNotice({ credit }: { credit: TransactionDetail }): ReactElement {
  const linkTo = useLinkTo();
  const title = describeCredit(credit.unallocatedKobo, credit.counterpartyName);
  const [suggestion] = credit.suggestions;
  if (suggestion) {
    return (
      <SuggestionNotice
        title={title}
        credit={credit}
        suggestion={suggestion}
        onPress={linkTo(`/credits/${credit.id}`)}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="arrow-down"
      title={title}
      message="What was it for? It counts as income for now."
      action={{ label: 'Sort', onPress: linkTo(`/credits/${credit.id}`) }}
    />
  );
}

function PreviousYearNotice({ year, remainingTaxKobo }: Dashboard['tax']): ReactElement {
  const linkTo = useLinkTo();
  const value = remainingTaxKobo === null ? undefined : formatMoneyShort(Math.max(0, remainingTaxKobo));
  return (
    <ListCard>
      <ListRow
        avatar={{ icon: 'calendar-outline', tone: 'warning' }}
        title={`${year} tax to pay`}
        subtitle={`Your return is due by ${formatShortDate(getReturnDueDate(year), getToday())}`}
        value={value}
        onPress={linkTo(`/tax?year=${year}`)}
      />
    </ListCard>
  );
}
