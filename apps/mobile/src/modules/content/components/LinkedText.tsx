import { openURL } from "expo-linking";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { showToast } from "@/components/toast";

import { splitLinks } from "../model/links";

function openLink(href: string): void {
  openURL(href).catch(() => showToast("No app on this phone can open that link.", "error"));
}

/** Selectable text whose web and email addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Text selectable>
      {segments.map(({ start, text: segmentText, href }) =>
        href ? (
          <Text
            key={start}
            role="link"
            color="primary"
            onPress={() => openLink(href)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
