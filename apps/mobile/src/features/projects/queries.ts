import { projectEndpoints, type ProjectListQuery } from '@invoicing/contract/projects';
import {
  useApiList,
  useApiMutation,
  useApiQuery,
  type ApiList,
  type ApiMutation,
  type ApiQuery,
} from '../../api/hooks';

const { listProjects, getProject, createProject, updateProject, deleteProject } = projectEndpoints;

export function useProjects(
  query: Pick<ProjectListQuery, 'clientId' | 'status' | 'search'>,
): ApiList<typeof listProjects> {
  return useApiList(listProjects, { query });
}

export function useProject(projectId: string, { isEnabled = true } = {}): ApiQuery<typeof getProject> {
  return useApiQuery(getProject, { params: { id: projectId } }, { enabled: isEnabled });
}

export function useCreateProject(): ApiMutation<typeof createProject> {
  return useApiMutation(createProject, { cacheAs: getProject });
}

export function useUpdateProject(): ApiMutation<typeof updateProject> {
  return useApiMutation(updateProject, { cacheAs: getProject });
}

export function useDeleteProject(): ApiMutation<typeof deleteProject> {
  return useApiMutation(deleteProject);
}
