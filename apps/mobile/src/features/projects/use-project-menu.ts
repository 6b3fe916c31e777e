import { getLatestError } from '../../components/get-latest-error';
import type { MenuAction } from '../../components/screen/action-menu';
import { useDeleteAction } from '../../components/screen/use-delete-action';
import { useLinkTo } from '../../components/use-link-to';
import { useDeleteProject, useUpdateProject } from './queries';

export function useProjectMenu(projectId: string, isClosed: boolean): { actions: MenuAction[]; error: unknown } {
  const linkTo = useLinkTo();
  const updateMutation = useUpdateProject();
  const deleteMutation = useDeleteProject();
  const params = { id: projectId };

  const deleteAction = useDeleteAction({
    recordName: 'Project',
    message: 'Its invoices and expenses stay, without a project.',
    deleteRecord: (callbacks) => {
      deleteMutation.mutate({ params }, callbacks);
    },
  });

  return {
    actions: [
      {
        label: 'Rename',
        icon: 'create-outline',
        requiresNetwork: true,
        onPress: linkTo(`/projects/${projectId}/edit`),
      },
      {
        label: isClosed ? 'Reopen project' : 'Close project',
        icon: isClosed ? 'refresh-outline' : 'checkmark-done-outline',
        requiresNetwork: true,
        onPress: () => {
          updateMutation.mutate({ params, body: { status: isClosed ? 'active' : 'closed' } });
        },
      },
      deleteAction,
    ],
    error: getLatestError([updateMutation, deleteMutation]),
  };
}
