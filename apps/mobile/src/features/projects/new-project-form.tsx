import { zodResolver } from '@hookform/resolvers/zod';
import { projectFieldsSchema, type Project } from '@invoicing/contract/projects';
import type { ReactElement } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { TextField } from '../../components/form/text-field';
import { useRecordId } from '../../components/form/use-record-id';
import { ClientField } from '../clients/client-field';
import { useCreateProject } from './queries';

type ProjectFields = z.infer<typeof projectFieldsSchema>;

interface NewProjectForm {
  form: UseFormReturn<ProjectFields>;
  createProject: (fields: ProjectFields) => Promise<Project>;
}

export function useNewProjectForm({ clientId = '', name = '' }: Partial<ProjectFields>): NewProjectForm {
  const id = useRecordId();
  const createMutation = useCreateProject();
  return {
    form: useForm({ resolver: zodResolver(projectFieldsSchema), defaultValues: { clientId, name } }),
    createProject: (fields) => createMutation.mutateAsync({ body: { id, ...fields } }),
  };
}

interface NewProjectFieldsProps {
  control: Control<ProjectFields>;
  isClientFixed: boolean;
}

export function NewProjectFields({ control, isClientFixed }: NewProjectFieldsProps): ReactElement {
  return (
    <>
      <ClientField control={control} name="clientId" isDisabled={isClientFixed} />
      <TextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Website redesign"
        returnKeyType="done"
      />
    </>
  );
}
