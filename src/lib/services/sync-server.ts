import type { AxiosAdapter } from "axios";

export type SyncServer = {
  url: string;
  /** Carries the requests. The default is the device's network stack. */
  adapter?: AxiosAdapter;
};
