export type SyncFailure =
  | "unreachable"
  | "timeout"
  | "unauthorized"
  | "refused"
  | "storageFull"
  | "serverError"
  | "deviceError";

export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
  }
}

/** The API client throws only SyncError, so any other error came from the device's storage. */
export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : "deviceError";
}
