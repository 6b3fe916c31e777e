import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { NewProjectFields, useNewProjectForm } from './new-project-form';

export function NewProjectScreen({ clientId }: { clientId?: string }): ReactElement {
  const { form, createProject } = useNewProjectForm({ clientId });
  return (
    <FormScreen
      title="New project"
      form={form}
      submitLabel="Save project"
      onSubmit={async (fields, closeForm) => {
        await createProject(fields);
        closeForm();
      }}
    >
      <NewProjectFields control={form.control} isClientFixed={clientId !== undefined} />
    </FormScreen>
  );
}
