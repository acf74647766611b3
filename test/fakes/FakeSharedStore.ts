import type { QueuedCommand, SharedStore } from "@/lib/services/shared-store";
import type { Snapshot } from "@/lib/shared-store/snapshot";

export class FakeSharedStore implements SharedStore {
  snapshot: Snapshot | null = null;
  commands: QueuedCommand[] = [];
  private readonly listeners = new Set<() => void>();

  /** What an extension does. */
  queueCommand(command: QueuedCommand): void {
    this.commands = [...this.commands, command];
    this.listeners.forEach((listener) => listener());
  }

  async publishSnapshot(snapshot: Snapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async readCommands(): Promise<QueuedCommand[]> {
    return this.commands;
  }

  async removeCommand(id: string): Promise<void> {
    this.commands = this.commands.filter((command) => command.id !== id);
  }

  subscribeToCommands(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
