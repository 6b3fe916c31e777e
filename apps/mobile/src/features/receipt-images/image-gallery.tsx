import { MAX_IMAGE_COUNT } from '@invoicing/contract/receipt-images';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { OUTBOX_BADGES } from '../../components/outbox-status';
import { ProgressBar } from '../../components/progress-bar';
import { Touchable } from '../../components/touchable';
import type { NewImage } from '../../offline/outbox';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { useUploadProgress } from '../../session/use-outbox';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { ImagePickerButtons } from './image-picker-buttons';
import { ImageViewer } from './image-viewer';

const THUMBNAIL_SIZE = 72;

export interface GalleryImage {
  id: string;
  source: { uri: string; headers?: Record<string, string> };
  outboxStatus?: OutboxEntry['status'];
  requiresNetwork?: boolean;
  onRemove: () => void;
}

interface ImageGalleryProps {
  images: GalleryImage[];
  onPick: (images: NewImage[]) => Promise<void> | void;
}

export function ImageGallery({ images, onPick }: ImageGalleryProps): ReactElement {
  const [openImageId, setOpenImageId] = useState<string | null>(null);
  const openImage = images.find(({ id }) => id === openImageId);
  return (
    <View style={styles.gallery}>
      {images.length > 0 && (
        <View style={styles.thumbnails}>
          {images.map((image, index) => (
            <Thumbnail
              key={image.id}
              image={image}
              label={`Receipt photo ${index + 1}`}
              onPress={() => {
                setOpenImageId(image.id);
              }}
            />
          ))}
        </View>
      )}
      <ImagePickerButtons maxCount={MAX_IMAGE_COUNT - images.length} onPick={onPick} />
      {openImage && (
        <ImageViewer
          {...openImage}
          onClose={() => {
            setOpenImageId(null);
          }}
        />
      )}
    </View>
  );
}

function Thumbnail({
  image,
  label,
  onPress,
}: {
  image: GalleryImage;
  label: string;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  const uploadFraction = useUploadProgress(image.id);
  return (
    <View style={styles.thumbnail}>
      <Touchable accessibilityLabel={label} onPress={onPress}>
        <Image source={image.source} style={[styles.image, { backgroundColor: colors.border }]} />
      </Touchable>
      {uploadFraction === null ? (
        image.outboxStatus && <Badge {...OUTBOX_BADGES[image.outboxStatus]} />
      ) : (
        <ProgressBar accessibilityLabel={`Uploading ${label.toLowerCase()}`} fraction={uploadFraction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: SPACING.md },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { alignItems: 'center', gap: SPACING.xs },
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
});
