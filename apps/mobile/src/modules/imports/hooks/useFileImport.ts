import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useApi } from "@/api/account";
import { getErrorMessage } from "@/api/ApiError";
import { getData } from "@/api/client";
import type { ImportField, ImportResult } from "@/api/schema";
import type { PickedDocument } from "@/device/documentPicker";
import { useServices } from "@/device/services";

import type { ImportKind } from "../model/importKinds";
import { assignColumn, serializeMapping, type ColumnMapping } from "../model/importResult";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

interface Upload {
  document: PickedDocument;
  mapping: ColumnMapping;
  dryRun: boolean;
}

export interface UploadedFile extends Upload {
  result: ImportResult;
}

export interface FileImport {
  /** The last upload that the server answered. */
  uploaded: UploadedFile | null;
  isBusy: boolean;
  errorMessage: string | undefined;
  chooseFile(): void;
  chooseColumn(field: ImportField, index: number): void;
  confirmImport(): void;
  discardFile(): void;
}

export function useFileImport(kind: ImportKind): FileImport {
  const api = useApi();
  const queryClient = useQueryClient();
  const { documentPicker } = useServices();
  const [uploaded, setUploaded] = useState<UploadedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  // A roster holds personal data, so its copy is kept only while it is on screen.
  const [pickedDocument, setPickedDocument] = useState<PickedDocument | null>(null);
  useEffect(() => () => pickedDocument?.deleteCopy(), [pickedDocument]);

  const upload = useMutation({
    mutationFn({ document, mapping, dryRun }: Upload) {
      const formData = new FormData();
      formData.append("file", document.file);
      return getData(
        api.POST(`/imports/${kind}`, {
          params: { query: { dryRun, mapping: serializeMapping(mapping) } },
          // The generated schema types a binary part as a string, so the serializer supplies the file.
          body: { file: document.name },
          bodySerializer: () => formData,
        }),
      );
    },
    onMutate: () => setErrorMessage(undefined),
    onSuccess: (result, request) => setUploaded({ ...request, result }),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
    onSettled(_result, _error, { dryRun }) {
      // A request that timed out may have been applied, so a failure refreshes the cache too.
      if (!dryRun) void queryClient.invalidateQueries();
    },
  });

  function replaceDocument(document: PickedDocument | null): void {
    setPickedDocument(document);
    setUploaded(null);
    setErrorMessage(undefined);
  }

  const pick = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess(document) {
      if (!document) return;
      replaceDocument(document);
      if (document.file.size > MAX_FILE_BYTES) {
        setErrorMessage("This file is larger than 10 MB. Split it into smaller files.");
      } else {
        upload.mutate({ document, mapping: {}, dryRun: true });
      }
    },
    onError: () => setErrorMessage("That file couldn't be opened. Try again, or choose another."),
  });

  const isBusy = pick.isPending || upload.isPending;
  return {
    uploaded,
    isBusy,
    errorMessage,
    chooseFile: () => pick.mutate(),
    chooseColumn(field, index) {
      if (!uploaded) return;
      const mapping = assignColumn(uploaded.mapping, field, index);
      upload.mutate({ document: uploaded.document, mapping, dryRun: true });
    },
    confirmImport() {
      if (uploaded) upload.mutate({ ...uploaded, dryRun: false });
    },
    discardFile() {
      if (!isBusy) replaceDocument(null);
    },
  };
}
