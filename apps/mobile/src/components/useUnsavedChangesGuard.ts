import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { confirmDiscard } from "./confirm";

interface UnsavedChangesGuard {
  /** Disables the guard. Call it before navigating away after a save or a deletion. */
  allowLeave: () => void;
}

/** Asks before the screen is removed by the back button, the back gesture or a navigation call. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    // `dispatch` defaults `source` to this route, and a parent navigator drops an action that
    // targets it with a source that is not one of its own routes.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
