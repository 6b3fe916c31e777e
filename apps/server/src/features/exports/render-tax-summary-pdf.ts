import type { Profile } from '@invoicing/contract/profile';
import type { TaxEstimate } from '@invoicing/contract/tax';
import {
  listBandLines,
  listRemainingTaxLines,
  listTaxableIncomeLines,
  type TaxLine,
} from '@invoicing/contract/tax-lines';
import { formatDate, getMonthName } from '@invoicing/domain/format-date';
import { formatMoney } from '@invoicing/domain/format-money';
import { getReturnDueDate } from '@invoicing/domain/tax-rules';
import { createPdf, type Pdf, setTextStyle } from '../../pdf/create-pdf.ts';
import { drawTextBlock, drawValues } from '../../pdf/draw-blocks.ts';

function drawLines(pdf: Pdf, heading: string, lines: TaxLine[], hasTotals: boolean): void {
  if (lines.length > 0) {
    drawValues(
      pdf,
      lines.map(({ label, amountKobo, source }) => ({
        label,
        value: formatMoney(amountKobo),
        isTotal: hasTotals && !source,
      })),
      heading,
    );
  }
}

export function renderTaxSummaryPdf(estimate: TaxEstimate, profile: Profile): Promise<Buffer> {
  const { year } = estimate;
  const taxpayerLines = [
    profile.legalName,
    profile.businessName,
    profile.email,
    profile.taxId && `Tax ID: ${profile.taxId}`,
  ];
  const vatLines = estimate.months
    .filter((month) => month.vatCollectedKobo > 0)
    .map(({ month, vatCollectedKobo }): TaxLine => ({
      label: getMonthName(month),
      amountKobo: vatCollectedKobo,
      source: 'vat',
    }));
  const basis =
    estimate.taxKobo === null
      ? `There is no tax estimate for ${year}: the Nigeria Tax Act 2025 applies from 2026.`
      : `An estimate on money received under the Nigeria Tax Act 2025, not a filing. The return is due on ${formatDate(getReturnDueDate(year))}.`;

  return createPdf(`Tax summary ${year}`, (pdf) => {
    setTextStyle(pdf, 'muted').text(basis);
    drawTextBlock(pdf, 'Taxpayer', taxpayerLines.filter(Boolean).join('\n'));
    drawLines(pdf, 'Income and reliefs', listTaxableIncomeLines(estimate), true);
    drawLines(pdf, 'Tax by band', listBandLines(estimate), false);
    drawLines(pdf, 'Tax to pay', listRemainingTaxLines(estimate), true);
    drawLines(pdf, 'VAT collected', [...vatLines, { label: 'Total', amountKobo: estimate.vatCollectedKobo }], true);
    if (estimate.isRateEstimated) {
      drawTextBlock(
        pdf,
        'Rate estimated',
        'Some foreign amounts use the rate of another date. The CSV files mark them.',
      );
    }
  });
}
