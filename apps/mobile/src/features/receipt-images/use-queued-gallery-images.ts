import { useOutbox, useQueuedImages } from '../../session/use-outbox';
import type { GalleryImage } from './image-gallery';

export function useQueuedGalleryImages(expenseId: string): GalleryImage[] {
  const outbox = useOutbox();
  return useQueuedImages(expenseId).map(({ uri, ...entry }) => ({
    id: entry.id,
    source: { uri },
    outboxStatus: entry.status,
    onRemove: () => void outbox.discardEntry(entry),
  }));
}
