import type { ZodType } from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";

import { ObservableValue, type Observable } from "./observable-value";
import { parseJson } from "./parse-json";
import { SerialQueue } from "./serial-queue";

/** One JSON value under one storage key. */
export type StoredValue<Value> = Observable<Value> & {
  /** Subscribers see the new value only once it is stored. Rejects when the write fails. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
};

type StoredValueOptions<Value> = {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
  /** Used when the key exists but does not parse, where `defaultValue` would not be safe. */
  unreadableValue?: Value;
};

export async function loadStoredValue<Value>(
  storage: Pick<KeyValueStore, "getItem" | "setItem">,
  { key, schema, defaultValue, unreadableValue = defaultValue }: StoredValueOptions<Value>,
): Promise<StoredValue<Value>> {
  const storedJson = await storage.getItem(key);
  const current = new ObservableValue(
    storedJson === null ? defaultValue : (parseJson(storedJson, schema) ?? unreadableValue),
  );
  const queue = new SerialQueue();
  return {
    getSnapshot: current.getSnapshot,
    subscribe: current.subscribe,
    update: (getNextValue) =>
      queue.run(async () => {
        const value = schema.parse(getNextValue(current.getSnapshot()));
        const json = JSON.stringify(value);
        if (json === JSON.stringify(current.getSnapshot())) return;
        await storage.setItem(key, json);
        current.set(value);
      }),
  };
}
