import { hideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { makeStyles } from "@/theme/makeStyles";

/** Takes the place of the router, which would otherwise hide the splash screen. */
export function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <View style={styles.screen}>
      <ErrorState
        title="Couldn't open your saved data"
        message="Check that this phone has free space and the latest version of Semestra."
        onRetry={onRetry}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.background },
}));
