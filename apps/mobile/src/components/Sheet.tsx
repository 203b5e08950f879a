import { type BottomSheetBackdropProps, BottomSheetModal } from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { Easing } from "react-native-reanimated";
import { createStore, type StoreApi, useStore } from "zustand";

import { sizes } from "@/theme/tokens";

import { confirmDiscard } from "./confirm";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetChrome";
import { SheetContent, type SheetContentProps } from "./SheetContent";
import { isSheetOpen, pushSheet, removeSheet } from "./sheetStack";
import { useBackHandler } from "./useBackHandler";

const ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetProps extends SheetContentProps {
  visible: boolean;
  onClose: () => void;
  /** Disables the closing drag, and asks before any other way of closing. */
  hasUnsavedChanges?: boolean;
}

/**
 * A controlled bottom sheet. Its content mounts on each opening, in a portal under `UiProvider`,
 * so contexts that are provided below `UiProvider` do not reach it.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <PresentedSheet {...props} /> : null;
}

/** On unmount, `BottomSheetModal` keeps the last content on screen and animates it out. */
function PresentedSheet({
  onClose,
  hasUnsavedChanges = false,
  ...content
}: Omit<SheetProps, "visible">): ReactElement {
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const { width } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    pushSheet(sheetId);
    modalRef.current?.present();
    return () => {
      Keyboard.dismiss();
      removeSheet(sheetId);
    };
  }, [sheetId]);

  const requestClose = useCallback(() => {
    if (hasUnsavedChanges) void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  }, [hasUnsavedChanges, onClose]);
  useBackHandler(requestClose);

  // The portal receives new children one render late, which makes a controlled input drop typed
  // characters. A store that is written in a layout effect delivers them before the next event.
  const contentElement = (
    <SheetContent {...content} sheetId={sheetId} onRequestClose={requestClose} />
  );
  const [contentStore] = useState(() => createStore<ReactElement>(() => contentElement));
  useLayoutEffect(() => contentStore.setState(contentElement, true));

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} sheetId={sheetId} onPress={requestClose} />
    ),
    [requestClose, sheetId],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      enablePanDownToClose={!hasUnsavedChanges}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableContentPanningGesture={false}
      // `onDismiss` also fires after the exit animation, when the caller may have opened another sheet.
      onDismiss={() => isSheetOpen(sheetId) && onClose()}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The defaults merge the whole sheet into one slider for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
    >
      <StoredElement store={contentStore} />
    </BottomSheetModal>
  );
}

function StoredElement({ store }: { store: StoreApi<ReactElement> }): ReactElement {
  return useStore(store);
}
