import { ALLOWANCE_KEY, AllowanceCounters } from "./allowance-counters";
import { InMemoryKeyValueStore } from "../../../test/fakes/InMemoryKeyValueStore";

async function loadCounts(json: string) {
  const storage = new InMemoryKeyValueStore({ [ALLOWANCE_KEY]: json });
  return (await AllowanceCounters.load(storage, () => undefined)).getSnapshot();
}

test("an invalid counter starts at 0, and the other keeps its value", async () => {
  const counts = await loadCounts('{"scanSaved":-1,"voiceSaved":3}');

  expect(counts).toEqual({ scanSaved: 0, voiceSaved: 3 });
});

test("an invalid pending save does not reset the counters", async () => {
  const counts = await loadCounts('{"scanSaved":2,"voiceSaved":3,"pendingSave":{"source":1}}');

  expect(counts).toEqual({ scanSaved: 2, voiceSaved: 3 });
});

test("a record that is not JSON starts both counters at 0", async () => {
  expect(await loadCounts("{")).toEqual({ scanSaved: 0, voiceSaved: 0 });
});
