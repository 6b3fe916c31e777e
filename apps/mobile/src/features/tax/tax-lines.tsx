import type { TaxLine } from '@invoicing/contract/tax-lines';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { ValueCard } from '../../components/card';
import { SectionHeading } from '../../components/section-heading';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';

export function TaxLines({
  year,
  title,
  lines,
}: {
  year: number;
  title?: string;
  lines: TaxLine[];
}): ReactElement | null {
  const linkTo = useLinkTo();

  function renderLine({ label, amountKobo, source }: TaxLine, index: number): ReactElement {
    const isEmptyInput = source === 'inputs' && amountKobo === 0;
    const onPress =
      source && linkTo(source === 'inputs' ? `/tax/${year}/edit` : `/tax/${year}/records?group=${source}`);
    return (
      <ValueRow
        key={label}
        label={label}
        value={isEmptyInput ? 'Add' : formatMoneyShort(amountKobo)}
        valueColor={isEmptyInput ? 'primary' : 'text'}
        isTotal={!source && index > 0}
        onPress={onPress}
      />
    );
  }

  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      {title !== undefined && <SectionHeading title={title} />}
      <ValueCard>{lines.map(renderLine)}</ValueCard>
    </>
  );
}
