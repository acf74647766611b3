import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const MESSAGE_DURATION_MS = 8000;

export type Message = { text: string; action?: { label: string; onPress: () => void } };

export const useMessageStore = create<{ message: Message | null }>(() => ({ message: null }));

let dismissTimeout: ReturnType<typeof setTimeout> | undefined;

export function dismissMessage(): void {
  clearTimeout(dismissTimeout);
  useMessageStore.setState({ message: null });
}

/** Shows `message` in place of the current one, and announces it to the screen reader. */
export function showMessage(message: Message): void {
  clearTimeout(dismissTimeout);
  dismissTimeout = setTimeout(dismissMessage, MESSAGE_DURATION_MS);
  useMessageStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.text);
}
