import type { Project } from '@invoicing/contract/projects';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { getFieldText } from '../../components/form/field';
import { isUnlisted, RecordField, type RecordPickerProps } from '../../components/form/record-field';
import type { CreateFormProps } from '../../components/sheet/record-sheet';
import { SheetForm } from '../../components/sheet/sheet-form';
import { NewProjectFields, useNewProjectForm } from './new-project-form';
import { useProject, useProjects } from './queries';

interface ProjectFieldProps<Values extends FieldValues, Output> extends RecordPickerProps<Values, Output, Project> {
  /** The form's client field. While it has a value, only that client's projects are offered. */
  clientFieldName: FieldPath<Values>;
}

/** Chooses or creates an active project. The form value is the project's id. */
export function ProjectField<Values extends FieldValues, Output>({
  clientFieldName,
  ...props
}: ProjectFieldProps<Values, Output>): ReactElement {
  const { control, name } = props;
  const projectId = getFieldText(useWatch({ control, name }));
  const clientId = getFieldText(useWatch({ control, name: clientFieldName })) || undefined;
  const [search, setSearch] = useState('');
  const projectsQuery = useProjects({ clientId, status: 'active', search });
  const selectedQuery = useProject(projectId, { isEnabled: isUnlisted(projectsQuery, projectId) });

  return (
    <RecordField
      {...props}
      label="Project"
      selectedItem={selectedQuery.data}
      source={{
        recordName: 'project',
        query: projectsQuery,
        onSearch: setSearch,
        describeItem: (project) => ({
          label: project.name,
          description: project.clientName,
          avatar: { icon: 'briefcase-outline' },
        }),
        renderCreateForm: (formProps) => <NewProjectForm {...formProps} clientId={clientId} />,
      }}
    />
  );
}

function NewProjectForm({
  clientId,
  initialName,
  onCreated,
}: CreateFormProps<Project> & { clientId?: string }): ReactElement {
  const { form, createProject } = useNewProjectForm({ clientId, name: initialName });
  return (
    <SheetForm
      form={form}
      submitLabel="Save project"
      onSubmit={async (fields) => {
        onCreated(await createProject(fields));
      }}
    >
      <NewProjectFields control={form.control} isClientFixed={clientId !== undefined} />
    </SheetForm>
  );
}
