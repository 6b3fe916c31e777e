import type { DuplicateQuestion } from '@invoicing/contract/credits';
import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { getToday } from '../../components/format-day';
import { ErrorNotice, Notice } from '../../components/notice';
import { describeCredit } from './describe-credit';
import { useAnswerDuplicateQuestion } from './queries';

export function DuplicateQuestionNotice({ question }: { question: DuplicateQuestion }): ReactElement {
  const answerMutation = useAnswerDuplicateQuestion();
  const { creditId, invoiceNumber } = question;
  const recordText = invoiceNumber === null ? 'of other income' : `as paid on ${invoiceNumber}`;

  function renderAnswer(label: string, isSameMoney: boolean): ReactElement {
    return (
      <Button
        label={label}
        variant={isSameMoney ? 'primary' : 'secondary'}
        requiresNetwork
        isDisabled={answerMutation.isPending || answerMutation.isSuccess}
        onPress={() => {
          answerMutation.mutate({ params: { id: creditId }, body: { isSameMoney } });
        }}
      />
    );
  }

  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={describeCredit(question.creditAmountKobo, question.senderName)}
      message={`You also recorded ${formatMoneyShort(question.recordAmountKobo)} ${recordText} on ${formatShortDate(question.recordDate, getToday())}. If it is the same money, we'll count it once.`}
    >
      <ErrorNotice error={answerMutation.error} />
      <Columns>
        {renderAnswer('Different', false)}
        {renderAnswer('Same money', true)}
      </Columns>
    </Notice>
  );
}
