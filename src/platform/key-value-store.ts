import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/lib/services/key-value-store";

export const READ_BATCH_SIZE = 250;

/**
 * AsyncStorage.multiGet compares each key with every earlier one, which is 50 million comparisons
 * for 10,000 tasks. It also merges concurrent calls, so the batches are read one after another.
 */
const multiGet: KeyValueStore["multiGet"] = async (keys) => {
  const entries = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
    entries.push(...(await AsyncStorage.multiGet(batchKeys)));
  }
  return entries;
};

export const deviceKeyValueStore: KeyValueStore = { ...AsyncStorage, multiGet };
