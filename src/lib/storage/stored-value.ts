import type { ZodType } from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";

import { ObservableValue, type Observable } from "./observable-value";
import { parseJson, parseValidFields } from "./parse-json";
import { SerialQueue } from "./serial-queue";

/** One JSON value under one storage key. */
export type StoredValue<Value> = Observable<Value> & {
  /** Subscribers see the new value only once it is stored. Rejects when the write fails. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
  /** The stored JSON did not parse at load. It stays in storage until the next write. */
  wasUnreadable: boolean;
  /** Stores the current value, which replaces unreadable JSON. */
  rewrite: () => Promise<void>;
};

type StoredValueOptions<Value> = {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
  /** Used when the key exists but gives no value, where `defaultValue` would not be safe. */
  unreadableValue?: Value;
  /** Applied to the value that replaces unreadable JSON, so that the next write stores a flag. */
  markUnreadable?: (value: Value) => Value;
};

export async function loadStoredValue<Value>(
  storage: Pick<KeyValueStore, "getItem" | "setItem">,
  {
    key,
    schema,
    defaultValue,
    unreadableValue = defaultValue,
    markUnreadable = (value) => value,
  }: StoredValueOptions<Value>,
): Promise<StoredValue<Value>> {
  const storedJson = await storage.getItem(key);
  const parsedValue = storedJson === null ? defaultValue : parseJson(storedJson, schema);
  const wasUnreadable = parsedValue === undefined;
  const current = new ObservableValue<Value>(
    wasUnreadable
      ? markUnreadable(parseValidFields(storedJson, schema) ?? unreadableValue)
      : parsedValue,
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
    wasUnreadable,
    rewrite: () => queue.run(() => storage.setItem(key, JSON.stringify(current.getSnapshot()))),
  };
}
