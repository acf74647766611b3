import { z } from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";

import { parseJson } from "./parse-json";

const INSTALLATION_KEY = "installation";

const installationSchema = z.object({
  /** Identifies the free allowance. It never leaves the device. */
  installId: z.uuid(),
  /** Sent with each synced task as its last editor. */
  deviceId: z.uuid(),
});

export type Installation = z.infer<typeof installationSchema>;

type InstallationOptions = {
  storage: KeyValueStore;
  createId: () => string;
  /** Runs before the ids are stored, so an interrupted first launch runs it again. */
  onFirstLaunch: () => Promise<void>;
};

export async function loadInstallation({
  storage,
  createId,
  onFirstLaunch,
}: InstallationOptions): Promise<Installation> {
  const storedInstallation = parseJson(await storage.getItem(INSTALLATION_KEY), installationSchema);
  if (storedInstallation !== undefined) return storedInstallation;

  await onFirstLaunch();
  const installation = { installId: createId(), deviceId: createId() };
  await storage.setItem(INSTALLATION_KEY, JSON.stringify(installation));
  return installation;
}
