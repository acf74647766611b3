import type { DialogOptions, ShowDialog } from "@/lib/services/dialogs";

export class FakeDialogs {
  /** The dialog that is waiting for an answer. */
  current: (DialogOptions<unknown> & { resolve: (value: never) => void }) | null = null;

  show: ShowDialog = (options) =>
    new Promise((resolve) => {
      this.current = { ...options, resolve };
    });

  pressButton(label: string): void {
    const button = this.current?.buttons.find((candidate) => candidate.label === label);
    if (!button) throw new Error(`no open dialog has a button labelled "${label}"`);
    this.current?.resolve(button.value as never);
    this.current = null;
  }
}
