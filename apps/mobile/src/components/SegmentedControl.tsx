import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import type { ChoiceProps } from "./choice";
import { SelectionIndicator, useItemLayouts } from "./SelectionIndicator";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { layouts, recordLayout } = useItemLayouts();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLayout = layouts[selectedIndex];
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {selectedLayout && (
        <SelectionIndicator
          layout={{
            ...selectedLayout,
            y: selectedLayout.y + THUMB_INSET,
            height: selectedLayout.height - 2 * THUMB_INSET,
          }}
          style={styles.thumb}
        />
      )}
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={index === selectedIndex}
          onLayout={(event) => recordLayout(index, event)}
          onPress={() => {
            haptics.playSelection();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="captionStrong"
            color={index === selectedIndex ? "primary" : "default"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.segmentTrack,
  },
  thumb: { backgroundColor: colors.segmentThumb, boxShadow: shadows.thumb },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
