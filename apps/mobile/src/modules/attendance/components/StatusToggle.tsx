import type { ReactElement } from "react";
import { View } from "react-native";

import type { AttendanceStatus } from "@/api/schema";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import { STATUS_LABELS, STATUS_TONES, STATUSES } from "../model/status";

const STATUS_ICONS: Record<AttendanceStatus, IconName> = {
  present: "checkmark",
  absent: "close",
  late: "time-outline",
};

interface StatusToggleProps {
  studentName: string;
  value: AttendanceStatus;
  onChange: (status: AttendanceStatus) => void;
}

export function StatusToggle({ studentName, value, onChange }: StatusToggleProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={studentName} style={styles.track}>
      {STATUSES.map((status) => {
        const isSelected = status === value;
        const { solid, onSolid } = tones[STATUS_TONES[status]];
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${studentName}, ${STATUS_LABELS[status]}`}
            aria-checked={isSelected}
            feedback="scale"
            onPress={() => {
              haptics.playSelection();
              onChange(status);
            }}
            style={[styles.option, isSelected && { backgroundColor: solid }]}
          >
            <Icon
              name={STATUS_ICONS[status]}
              color={isSelected ? { fill: solid, text: onSolid } : "secondary"}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: radii.md, backgroundColor: colors.track },
  option: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
  },
}));
