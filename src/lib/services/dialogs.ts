type DialogButton<Value> = {
  label: string;
  value: Value;
  style?: "cancel" | "destructive";
};

export type DialogOptions<Value> = {
  title: string;
  message?: string;
  /** At most three: Android shows no more. */
  buttons: readonly DialogButton<Value>[];
};

/** Shows the system's alert. Resolves with the pressed button's value, or null when dismissed. */
export type ShowDialog = <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;
