import type { ReactElement } from 'react';
import { FieldFrame } from '../../components/form/field';
import type { NewImage } from '../../offline/outbox';
import { ImageGallery } from './image-gallery';
import { useQueuedGalleryImages } from './use-queued-gallery-images';

interface ImageFieldProps {
  expenseId: string;
  /** The images that the form will save. */
  images: NewImage[];
  onChange: (update: (images: NewImage[]) => NewImage[]) => void;
}

export function ImageField({ expenseId, images, onChange }: ImageFieldProps): ReactElement {
  const queuedImages = useQueuedGalleryImages(expenseId).filter((queuedImage) =>
    images.every(({ id }) => id !== queuedImage.id),
  );
  const newImages = images.map(({ id, uri }) => ({
    id,
    source: { uri },
    onRemove: () => {
      onChange((currentImages) => currentImages.filter((image) => image.id !== id));
    },
  }));
  return (
    <FieldFrame label="Receipt photos" isOptional>
      <ImageGallery
        images={[...queuedImages, ...newImages]}
        onPick={(pickedImages) => {
          onChange((currentImages) => [...currentImages, ...pickedImages]);
        }}
      />
    </FieldFrame>
  );
}
