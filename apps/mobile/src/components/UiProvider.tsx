import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useTheme } from "@/theme/ThemeProvider";

import { useConfirmStore } from "./confirm";
import { ConfirmDialog } from "./ConfirmDialog";
import { useSheetStack } from "./sheetStack";
import { ToastHost } from "./ToastHost";

/** Mounts the layers of the interface, bottom first: screens, sheets, the dialog and toasts. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const confirmRequest = useConfirmStore((state) => state.request);
  const hasOpenSheet = useSheetStack(({ sheetIds }) => sheetIds.length > 0);

  return (
    <GestureHandlerRootView style={[styles.layer, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <View collapsable={false} aria-hidden={confirmRequest !== null} style={styles.layer}>
            <BottomSheetModalProvider>
              <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.layer}>
                {children}
              </View>
            </BottomSheetModalProvider>
          </View>
          {confirmRequest && <ConfirmDialog {...confirmRequest} />}
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
