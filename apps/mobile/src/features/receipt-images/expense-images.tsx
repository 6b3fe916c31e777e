import type { Expense } from '@invoicing/contract/expenses';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../../components/notice';
import { SectionHeading } from '../../components/section-heading';
import { useOutbox } from '../../session/use-outbox';
import { ImageGallery } from './image-gallery';
import { useDeleteImage, useGetImageSource } from './queries';
import { useQueuedGalleryImages } from './use-queued-gallery-images';

/** The images of a saved expense. A picked image goes straight to the outbox. */
export function ExpenseImages({ expense }: { expense: Expense }): ReactElement {
  const outbox = useOutbox();
  const getImageSource = useGetImageSource();
  const deleteMutation = useDeleteImage();
  const queuedImages = useQueuedGalleryImages(expense.id);
  const storedImages = expense.images
    .filter(({ id }) => queuedImages.every((queuedImage) => queuedImage.id !== id))
    .map(({ id }) => ({
      id,
      source: getImageSource(id),
      requiresNetwork: true,
      onRemove: () => {
        deleteMutation.mutate({ params: { id } });
      },
    }));

  return (
    <>
      <SectionHeading title="Receipt photos" />
      <ErrorNotice error={deleteMutation.error} />
      <ImageGallery
        images={[...storedImages, ...queuedImages]}
        onPick={(images) => outbox.saveImages(expense.id, images)}
      />
    </>
  );
}
