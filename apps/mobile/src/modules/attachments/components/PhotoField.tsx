import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { Callout } from "@/components/Callout";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Icon, type IconName } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import type { PhotoSource } from "@/device/photoPicker";
import { useServices } from "@/device/services";
import type { PendingWrite } from "@/sync/pendingWrite";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { useDiscardPhotos } from "../hooks/useDiscardPhotos";
import { usePhotoPicking } from "../hooks/usePhotoPicking";
import { getAttachmentIds, MAX_PHOTO_COUNT, type Photo } from "../model/photos";
import { PhotoTile, TILE_SIZE } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

const SOURCES: readonly { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: "camera", label: "Take a photo", icon: "camera-outline" },
  { source: "library", label: "Choose photos", icon: "images-outline" },
];

interface PhotoFieldProps {
  value: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  /** Identifies the form, so that it receives the photo when Android restarts the app mid-pick. */
  draftKey: string;
  /** Reports whether picked photos are being converted and are not yet part of `value`. */
  onBusyChange?: (isBusy: boolean) => void;
  states?: PendingWrite["photoStates"];
  error?: string;
  disabled?: boolean;
}

export function PhotoField({
  value,
  onChange,
  draftKey,
  onBusyChange,
  states,
  error,
  disabled = false,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const discardPhotos = useDiscardPhotos();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { openSettings } = useServices();
  const { pickPhotos, preparingCount, errorMessage, isCameraDenied } = usePhotoPicking({
    draftKey,
    maxCount: MAX_PHOTO_COUNT - value.length,
    onPicked: (photos) => onChange([...value, ...photos]),
  });
  const isBusy = preparingCount > 0;
  const isEditable = !disabled && !isBusy;

  useEffect(() => onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  function removePhoto(photo: Photo): void {
    onChange(value.filter(({ id }) => id !== photo.id));
    discardPhotos([photo]);
  }

  return (
    <FieldFrame
      label={`Photos · ${value.length} of ${MAX_PHOTO_COUNT}`}
      error={error ?? errorMessage}
    >
      <Row wrap gap="sm">
        {value.map((photo, index) => (
          <View key={photo.id}>
            <PhotoTile
              attachmentId={photo.id}
              label={`Photo ${index + 1} of ${value.length}`}
              state={states?.[photo.id]}
              onPress={() => setViewedIndex(index)}
            />
            {isEditable && (
              <Touchable
                role="button"
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(photo)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon
                    name="close"
                    size={15}
                    color={{ fill: colors.media, text: colors.onMedia }}
                  />
                </View>
              </Touchable>
            )}
          </View>
        ))}
        {Array.from({ length: preparingCount }, (_, index) => (
          <View key={index} style={styles.emptyTile}>
            <ActivityIndicator
              accessible
              accessibilityLabel="Preparing photo"
              color={colors.primaryText}
            />
          </View>
        ))}
        {isEditable &&
          value.length < MAX_PHOTO_COUNT &&
          SOURCES.map(({ source, label, icon }) => (
            <Touchable
              key={source}
              role="button"
              aria-label={label}
              feedback="scale"
              onPress={() => void pickPhotos(source)}
              style={styles.emptyTile}
            >
              <Icon name={icon} size={24} color="primary" />
            </Touchable>
          ))}
      </Row>
      {isCameraDenied && (
        <Callout
          tone="warning"
          icon="camera-outline"
          message="Semestra needs the camera to take a photo. Allow it in Settings, or choose a photo that you already have."
          action={{ label: "Open Settings", onPress: () => void openSettings() }}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          attachmentIds={getAttachmentIds(value)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  emptyTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  removeButton: {
    position: "absolute",
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  removeIcon: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.mediaOverlay,
  },
}));
