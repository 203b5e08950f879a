import type { ReactElement } from "react";

import type { Role } from "@/api/schema";
import type { FieldProps } from "@/components/form/FieldFrame";
import { SelectField } from "@/components/form/SelectField";

import { useUser } from "../hooks/userQueries";
import { useUserOptions } from "../hooks/useUserOptions";
import { toUserOption } from "../model/userLabels";

interface UserPickerFieldProps extends FieldProps {
  userRole: Role;
  value: string | null | undefined;
  onChange: (userId: string | null) => void;
  placeholder?: string;
  clearable?: boolean;
}

export function UserPickerField({ userRole, ...field }: UserPickerFieldProps): ReactElement {
  const source = useUserOptions({ role: userRole });
  const isListed = source.options.some((option) => option.value === field.value);
  const selectedUser = useUser(isListed ? null : field.value).data;
  return (
    <SelectField
      placeholder="Choose a person"
      {...field}
      {...source}
      selectedOptions={selectedUser && [toUserOption(selectedUser)]}
    />
  );
}
