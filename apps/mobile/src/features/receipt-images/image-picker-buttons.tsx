import { MAX_IMAGE_COUNT } from '@invoicing/contract/receipt-images';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { Footnote } from '../../components/footnote';
import type { IconName } from '../../components/icon';
import { ErrorNotice, Notice } from '../../components/notice';
import { useDependencies } from '../../dependencies';
import type { NewImage } from '../../offline/outbox';
import type { ImageSource } from '../../ports/images';

const PICK_MUTATION_KEY = ['pick-images'];

const DENIED_MESSAGES: Record<ImageSource, string> = {
  library: 'To attach a receipt, allow photo access in Settings. You can save without one.',
  camera: 'To photograph a receipt, allow camera access in Settings. You can save without one.',
};

interface ImagePickerButtonsProps {
  maxCount: number;
  onPick: (images: NewImage[]) => Promise<void> | void;
}

export function ImagePickerButtons({ maxCount, onPick }: ImagePickerButtonsProps): ReactElement {
  const { images, generateId } = useDependencies();
  const pickMutation = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    async mutationFn(source: ImageSource) {
      if ((await images.requestPermission(source)) === 'denied') {
        return 'denied';
      }
      const pickedImages = await images.pickImages(source, maxCount);
      const resizedImages: NewImage[] = [];
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const image of pickedImages) {
        const resizedImage = await images.resizeImage(image).catch(() => null);
        if (resizedImage) {
          resizedImages.push({ ...resizedImage, id: generateId() });
        }
      }
      await onPick(resizedImages);
      return resizedImages.length < pickedImages.length ? 'unreadable' : 'picked';
    },
  });

  function renderButton(source: ImageSource, label: string, icon: IconName): ReactElement {
    return (
      <Button
        label={label}
        icon={icon}
        variant="secondary"
        isLoading={pickMutation.isPending}
        onPress={() => {
          pickMutation.mutate(source);
        }}
      />
    );
  }

  return (
    <>
      {pickMutation.data === 'denied' && (
        <Notice tone="warning" shouldAnnounce message={DENIED_MESSAGES[pickMutation.variables]}>
          <Button label="Open Settings" variant="secondary" onPress={() => void images.openSettings()} />
        </Notice>
      )}
      {pickMutation.data === 'unreadable' && (
        <Notice
          tone="warning"
          shouldAnnounce
          message="We couldn't read a photo, so it was left out. Try a screenshot of it, or use the camera."
        />
      )}
      <ErrorNotice error={pickMutation.error} />
      {maxCount > 0 ? (
        <Columns>
          {renderButton('camera', 'Camera', 'camera-outline')}
          {renderButton('library', 'Photos', 'image-outline')}
        </Columns>
      ) : (
        <Footnote>An expense can have up to {MAX_IMAGE_COUNT} receipt photos.</Footnote>
      )}
    </>
  );
}

/** Whether picked images are still being resized. A form that saved now would leave them out. */
export function useIsPickingImages(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}
