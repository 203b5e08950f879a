import type { ReactElement } from "react";

import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { PickerList, type PickerListProps } from "./PickerList";

interface PickerSheetProps extends PickerListProps {
  visible: boolean;
  onClose: () => void;
  title: string;
}

/** A searchable list of options. It closes after a selection unless `multiple` is set. */
export function PickerSheet({
  visible,
  onClose,
  title,
  onSelect,
  ...list
}: PickerSheetProps): ReactElement {
  return (
    <Sheet
      fullHeight
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={list.multiple ? `${list.selectedValues.length} selected` : undefined}
      footer={list.multiple && <Button label="Done" onPress={onClose} />}
    >
      <PickerList
        {...list}
        onSelect={(option) => {
          onSelect(option);
          if (!list.multiple) onClose();
        }}
      />
    </Sheet>
  );
}
