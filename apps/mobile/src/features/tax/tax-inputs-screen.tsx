import { zodResolver } from '@hookform/resolvers/zod';
import { taxInputsSchema, type TaxReport } from '@invoicing/contract/tax';
import type { TaxInputs } from '@invoicing/domain/tax';
import { Fragment, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AmountField } from '../../components/form/amount-field';
import { FormScreen } from '../../components/form/form-screen';
import { Notice } from '../../components/notice';
import { QueryScreen } from '../../components/screen/query-screen';
import { SectionHeading } from '../../components/section-heading';
import { useTaxReport, useUpdateTaxInputs } from './queries';

const SECTIONS: { title: string; fields: { name: keyof TaxInputs; label: string; hint?: string }[] }[] = [
  {
    title: 'Reliefs',
    fields: [
      { name: 'homeRentKobo', label: 'Home rent', hint: 'Enter the full rent. We work out the relief.' },
      { name: 'pensionKobo', label: 'Pension' },
      { name: 'housingFundKobo', label: 'National Housing Fund' },
      { name: 'healthInsuranceKobo', label: 'National Health Insurance' },
      { name: 'lifeInsuranceKobo', label: 'Life insurance' },
      { name: 'mortgageInterestKobo', label: 'Home loan interest' },
      { name: 'lossBroughtForwardKobo', label: 'Loss from earlier years' },
    ],
  },
  {
    title: 'Salary and tax paid',
    fields: [
      { name: 'employmentIncomeKobo', label: 'Salary', hint: 'Before tax, if you also have a job.' },
      {
        name: 'taxPaidKobo',
        label: 'Tax already paid',
        hint: 'Include PAYE. Leave out tax that your clients deducted.',
      },
    ],
  },
];

export function TaxInputsScreen({ year }: { year: number }): ReactElement {
  const reportQuery = useTaxReport(year);
  return (
    <QueryScreen title={`Your ${year} figures`} query={reportQuery}>
      {(report) => <TaxInputsEditor report={report} />}
    </QueryScreen>
  );
}

function TaxInputsEditor({ report }: { report: TaxReport }): ReactElement {
  const { year } = report;
  const form = useForm({ resolver: zodResolver(taxInputsSchema), defaultValues: taxInputsSchema.parse(report) });
  const updateMutation = useUpdateTaxInputs();
  return (
    <FormScreen
      title={`Your ${year} figures`}
      form={form}
      submitLabel="Save"
      onSubmit={async (body, closeForm) => {
        await updateMutation.mutateAsync({ params: { year }, body });
        closeForm();
      }}
    >
      <Notice tone="info" message={`Enter totals for the whole of ${year}. Leave out what doesn't apply.`} />
      {SECTIONS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          {fields.map((field) => (
            <AmountField key={field.name} {...field} control={form.control} emptyValue={0} />
          ))}
        </Fragment>
      ))}
    </FormScreen>
  );
}
