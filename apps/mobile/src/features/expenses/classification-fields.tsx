import { expenseFieldsSchema } from '@invoicing/contract/expenses';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SelectField } from '../../components/form/select-field';
import { SwitchField } from '../../components/form/switch-field';
import { ClientField } from '../clients/client-field';
import { ProjectField } from '../projects/project-field';
import { CATEGORY_OPTIONS } from './categories';

/** The expense fields that the expense editor and the transfer editor share. Both provide their form as context. */
export const classificationSchema = expenseFieldsSchema.pick({
  category: true,
  isCapitalAsset: true,
  clientId: true,
  projectId: true,
});
type Classification = z.infer<typeof classificationSchema>;

export const DEFAULT_CLASSIFICATION: Classification = {
  category: 'other',
  isCapitalAsset: false,
  clientId: null,
  projectId: null,
};

export function CategoryFields(): ReactElement {
  const { control, setValue } = useFormContext<Classification>();
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        hint={category === 'rent' ? 'For business premises. Enter your home rent under Tax.' : undefined}
        onSelect={() => {
          setValue('isCapitalAsset', false);
        }}
      />
      {category === 'equipment' && (
        <SwitchField
          control={control}
          name="isCapitalAsset"
          label="It will last more than a year"
          hint="For tax, its cost is then spread over five years."
        />
      )}
    </>
  );
}

export function LinkFields(): ReactElement {
  const { control, setValue } = useFormContext<Classification>();
  return (
    <>
      <ClientField
        control={control}
        name="clientId"
        isOptional
        onSelect={() => {
          setValue('projectId', null);
        }}
      />
      <ProjectField
        control={control}
        name="projectId"
        clientFieldName="clientId"
        isOptional
        onSelect={(project) => {
          if (project) {
            setValue('clientId', project.clientId);
          }
        }}
      />
    </>
  );
}
