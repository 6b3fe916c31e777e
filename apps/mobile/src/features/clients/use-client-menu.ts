import type { MenuAction } from '../../components/screen/action-menu';
import { useDeleteAction } from '../../components/screen/use-delete-action';
import { getLatestError } from '../../components/get-latest-error';
import { useLinkTo } from '../../components/use-link-to';
import { useDeleteClient, useUpdateClient } from './queries';

export function useClientMenu(clientId: string, isArchived: boolean): { actions: MenuAction[]; error: unknown } {
  const linkTo = useLinkTo();
  const updateMutation = useUpdateClient();
  const deleteMutation = useDeleteClient();
  const params = { id: clientId };

  const deleteAction = useDeleteAction({
    recordName: 'Client',
    message: "Their projects are deleted too. You can't undo this.",
    deleteRecord: (callbacks) => {
      deleteMutation.mutate({ params }, callbacks);
    },
  });

  return {
    actions: [
      { label: 'Edit', icon: 'create-outline', requiresNetwork: true, onPress: linkTo(`/clients/${clientId}/edit`) },
      {
        label: isArchived ? 'Unarchive' : 'Archive',
        icon: 'archive-outline',
        requiresNetwork: true,
        onPress: () => {
          updateMutation.mutate({ params, body: { isArchived: !isArchived } });
        },
      },
      deleteAction,
    ],
    error: getLatestError([updateMutation, deleteMutation]),
  };
}
