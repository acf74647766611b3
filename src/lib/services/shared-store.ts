import type { Snapshot } from "@/lib/shared-store/snapshot";

/** A command as an extension stored it. `json` has not been validated. */
export type QueuedCommand = { id: string; json: string };

/**
 * What the app shares with its widgets and the voice assistant, which run without it. The app
 * writes only the snapshot, and they write only commands.
 */
export type SharedStore = {
  /** Replaces the snapshot and redraws the widgets. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
  /** In no given order. */
  readCommands(): Promise<QueuedCommand[]>;
  removeCommand(id: string): Promise<void>;
  /** Reports a command that is queued while the app runs. Returns the function that unsubscribes. */
  subscribeToCommands(listener: () => void): () => void;
};
