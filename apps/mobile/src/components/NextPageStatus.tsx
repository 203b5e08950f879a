import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { loadNextPage, type QueryState } from "./queryState";
import { Text } from "./Text";

/** The end of a paged list while more pages exist. */
export function NextPageStatus({ query }: { query: QueryState | undefined }): ReactElement | null {
  const { colors } = useTheme();
  if (!query?.hasNextPage) return null;
  if (query.fetchStatus === "paused") {
    return (
      <Text variant="caption" color="secondary" align="center" style={styles.status}>
        More will load when you're back online.
      </Text>
    );
  }
  if (query.fetchStatus === "fetching") {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading more"
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Retry" : "Show more"}
      variant="ghost"
      size="small"
      onPress={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.md } });
