import { StatusBar } from "expo-status-bar";
import { type ReactElement, useRef, useState } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { FlatList, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { FullPhoto } from "./FullPhoto";
import { ZoomableView } from "./ZoomableView";

interface PhotoViewerProps {
  attachmentIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  attachmentIds,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const list = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedById, setZoomedById] = useState<Record<string, boolean>>({});
  const isCurrentZoomed = zoomedById[attachmentIds[currentIndex] ?? ""] ?? false;
  const photoCount = attachmentIds.length;
  useAnnouncement(`Photo ${currentIndex + 1} of ${photoCount}`);

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {/* Android renders a modal outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <FlatList
          tabIndex={0}
          // A new width remounts the list, which keeps the current photo aligned after a rotation.
          key={width}
          ref={list}
          data={attachmentIds}
          horizontal
          pagingEnabled
          scrollEnabled={!isCurrentZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={currentIndex}
          windowSize={3}
          initialNumToRender={1}
          keyExtractor={(id) => id}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: id, index }) => (
            <ZoomableView
              width={width}
              height={height}
              isZoomed={zoomedById[id] ?? false}
              onZoomChange={(isZoomed) => setZoomedById({ ...zoomedById, [id]: isZoomed })}
            >
              <FullPhoto attachmentId={id} label={`Photo ${index + 1} of ${photoCount}`} />
            </ZoomableView>
          )}
        />
        <View
          style={[styles.close, { top: insets.top + spacing.sm, left: insets.left + spacing.lg }]}
        >
          <IconButton icon="close" label="Close" variant="overlay" onPress={onClose} />
        </View>
        {photoCount > 1 && (
          <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="overlay"
              disabled={currentIndex <= 0}
              onPress={() => list.current?.scrollToIndex({ index: currentIndex - 1 })}
            />
            <Text variant="label" color={{ fill: colors.media, text: colors.onMedia }}>
              {currentIndex + 1} of {photoCount}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="overlay"
              disabled={currentIndex >= photoCount - 1}
              onPress={() => list.current?.scrollToIndex({ index: currentIndex + 1 })}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.media },
  close: { position: "absolute" },
  pager: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.mediaOverlay,
  },
}));
