import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { useConfirmation } from '../../components/use-confirmation';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';

const MAX_ZOOM_SCALE = 4;

interface ImageViewerProps extends Pick<ImageProps, 'source'> {
  /** Whether removing the image needs the server. */
  requiresNetwork?: boolean;
  onRemove: () => void;
  onClose: () => void;
}

export function ImageViewer({ source, requiresNetwork, onRemove, onClose }: ImageViewerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmFirst = useConfirmation();
  const confirmRemoval = confirmFirst(
    { title: 'Remove this photo?', confirmLabel: 'Remove', isDestructive: true },
    () => {
      onClose();
      onRemove();
    },
  );

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View
        style={[
          styles.fill,
          { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.toolbar}>
          <IconButton icon="close" accessibilityLabel="Close photo" onPress={onClose} />
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="text"
            requiresNetwork={requiresNetwork}
            onPress={confirmRemoval}
          />
        </View>
        <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel="Receipt photo, full screen"
            style={styles.fill}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xs },
});
