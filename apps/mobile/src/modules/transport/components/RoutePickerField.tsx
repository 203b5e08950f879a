import type { ReactElement } from "react";

import type { FieldProps } from "@/components/form/FieldFrame";
import { SelectField } from "@/components/form/SelectField";

import { useRoute } from "../hooks/routeQueries";
import { useRouteOptions } from "../hooks/useRouteOptions";
import { toRouteOption } from "../model/routeLabels";

interface RoutePickerFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (routeId: string | null) => void;
  placeholder?: string;
  clearable?: boolean;
}

export function RoutePickerField(field: RoutePickerFieldProps): ReactElement {
  const source = useRouteOptions();
  const isListed = source.options.some((option) => option.value === field.value);
  const selectedRoute = useRoute(isListed ? null : field.value).data;
  return (
    <SelectField
      placeholder="Choose a route"
      {...field}
      {...source}
      selectedOptions={selectedRoute && [toRouteOption(selectedRoute)]}
    />
  );
}
