import { zodResolver } from '@hookform/resolvers/zod';
import { projectFieldsSchema, type Project } from '@invoicing/contract/projects';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { QueryScreen } from '../../components/screen/query-screen';
import { useProject, useUpdateProject } from './queries';

const projectNameSchema = projectFieldsSchema.pick({ name: true });

export function RenameProjectScreen({ projectId }: { projectId: string }): ReactElement {
  const projectQuery = useProject(projectId);
  return (
    <QueryScreen title="Rename project" query={projectQuery}>
      {(project) => <ProjectNameEditor project={project} />}
    </QueryScreen>
  );
}

function ProjectNameEditor({ project }: { project: Project }): ReactElement {
  const form = useForm({ resolver: zodResolver(projectNameSchema), defaultValues: { name: project.name } });
  const updateMutation = useUpdateProject();

  return (
    <FormScreen
      title="Rename project"
      form={form}
      submitLabel="Save changes"
      onSubmit={async (fields, closeForm) => {
        await updateMutation.mutateAsync({ params: { id: project.id }, body: fields });
        closeForm();
      }}
    >
      <TextField control={form.control} name="name" label="Project name" returnKeyType="done" autoFocus />
    </FormScreen>
  );
}
