import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "@/api/account";
import { useServices } from "@/device/services";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

import { loadPhoto, type PhotoSize } from "../model/loadPhoto";

function usePhotoQueryOptions(): (id: string, size: PhotoSize) => UseQueryOptions<string> {
  const services = useServices();
  const account = useAccount();
  return (id, size) => ({
    ...NOT_PERSISTED,
    queryKey: ["photo", id, size],
    queryFn: () => loadPhoto(services, account, id, size),
    // An attachment never changes, and a stored file loads without a connection.
    staleTime: Infinity,
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
  });
}

/** The file URI of a photo. */
export function usePhotoUri(attachmentId: string, size: PhotoSize): UseQueryResult<string> {
  const createOptions = usePhotoQueryOptions();
  return useQuery(createOptions(attachmentId, size));
}

/** Downloads photos at full size before they are shown, which also keeps them for offline use. */
export function usePrefetchPhotos(attachmentIds: readonly string[]): void {
  const createOptions = usePhotoQueryOptions();
  useQueries({ queries: [...new Set(attachmentIds)].map((id) => createOptions(id, "full")) });
}
