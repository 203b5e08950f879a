import type { QueryKey } from "@tanstack/react-query";

import type { paths } from "@/api/schema";

/** The `updatedAt` of a record whose create is still queued. */
export const UNSAVED_VERSION = "";

export type WriteMethod = "post" | "put" | "patch" | "delete";

export interface RecordKey {
  type: string;
  id: string;
}

/**
 * Locates a value in a response. A string selects a property, of each element when applied to an
 * array. An object selects the array element that has those property values.
 */
export type ValuePath = (string | Record<string, string>)[];

/** One value that the user entered, in the user's words. */
export interface WriteField {
  label: string;
  value: string;
  /** Where Review finds the server's value in the current record. */
  serverPath?: ValuePath;
  /** Display text for raw server values, such as `{ present: "Present" }`. */
  valueLabels?: Record<string, string>;
  format?: "date" | "dateTime";
  /** Hides the row unless Review finds that the server's value differs. */
  isDefault?: boolean;
}

export interface LocalPhoto {
  /** The attachment id, generated on the device so that the request body never changes. */
  id: string;
  /** Relative to the documents directory. */
  uri: string;
}

export interface PhotoTransport {
  /** Throws `ApiError` on failure. Uploading the same `photo.id` again must succeed. */
  upload(photo: LocalPhoto): Promise<void>;
  deleteFile(uri: string): Promise<void>;
}

export interface RequestParams {
  path?: object;
  query?: object;
}

export interface WriteRequest {
  method: WriteMethod;
  path: string;
  params?: RequestParams;
  body?: object;
}

/** The GET request that returns the server's current version of a record. */
export interface ReviewSource {
  path: PathWithMethod<"get">;
  params?: RequestParams;
  /** Locates the record when the response is a list. */
  recordPath?: ValuePath;
}

interface WriteMetadata {
  /** Writes of one record are sent in order. */
  record: RecordKey;
  action: "create" | "update" | "delete";
  /** Records whose earlier writes go first. A queued create named in the request needs no entry. */
  dependsOn?: RecordKey[];
  title: string;
  fields: WriteField[];
  review?: ReviewSource;
  /** Merged over the server's record in lists while the write is queued. */
  preview?: object;
  /** Prefixes of the query keys to refetch afterwards. */
  invalidates: QueryKey[];
  /** The query that receives the response as its data. */
  resultQueryKey?: QueryKey;
  /** For a write that holds the whole record: it replaces the record's failed writes. */
  replacesFailed?: boolean;
  /** A rejection that the user can override by sending again with `body` merged in. */
  confirmation?: { code: string; label: string; body: object };
  /** Uploaded before the request is sent. */
  photos?: LocalPhoto[];
}

/** A write as the queue stores it: JSON data only. */
export interface WriteDescription extends WriteRequest, WriteMetadata {}

export type PathWithMethod<Method extends WriteMethod | "get"> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type ParamsOf<Operation> = Operation extends { parameters: infer Params }
  ? object extends Omit<Params, "header" | "cookie">
    ? { params?: Omit<Params, "header" | "cookie"> }
    : { params: Omit<Params, "header" | "cookie"> }
  : never;

type JsonContent<Body> = { content: { "application/json": Body } };

type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

export type WriteResult<
  Method extends WriteMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends {
  responses: { 200: JsonContent<infer Result> } | { 201: JsonContent<infer Result> };
}
  ? Result
  : undefined;

/** A write whose parameters and body are checked against the API schema. */
export type Write<Method extends WriteMethod, Path extends keyof paths> = WriteDescription & {
  method: Method;
  path: Path;
} & ParamsOf<paths[Path][Method]> &
  BodyOf<paths[Path][Method]>;

export function defineWrite<Method extends WriteMethod, Path extends PathWithMethod<Method>>(
  write: Write<Method, Path>,
): Write<Method, Path> {
  return write;
}
