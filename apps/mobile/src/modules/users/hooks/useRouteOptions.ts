import { useApiQuery } from "@/api/queries";
import type { PickerSource } from "@/components/form/pickerOptions";

export function useRouteOptions(): PickerSource {
  const routes = useApiQuery("/routes", {}).data?.items ?? [];
  return {
    options: routes.map(({ id, name }) => ({ value: id, label: name })),
    emptyMessage: "Add a route first, under Transport on Home.",
  };
}
