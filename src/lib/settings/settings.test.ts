import { DEFAULT_SETTINGS, loadSettings } from "./settings";
import { InMemoryKeyValueStore } from "../../../test/fakes/InMemoryKeyValueStore";

const PARTLY_INVALID_JSON = JSON.stringify({ workStart: "07:30", workDays: [1, 9] });

const loadFromJson = (json: string) => loadSettings(new InMemoryKeyValueStore({ settings: json }));

test("an invalid field takes its default, and the other fields keep their values", async () => {
  const settings = await loadFromJson(PARTLY_INVALID_JSON);

  expect(settings.getSnapshot()).toEqual({ ...DEFAULT_SETTINGS, workStart: "07:30" });
});

test.each(["{", "null", "[]", '"text"'])("the record %s gives the defaults", async (json) => {
  expect((await loadFromJson(json)).getSnapshot()).toEqual(DEFAULT_SETTINGS);
});

test.each([PARTLY_INVALID_JSON, "{"])("the record %s is reported as unreadable", async (json) => {
  expect((await loadFromJson(json)).wasUnreadable).toBe(true);
});

test("a record from before a field existed is not reported", async () => {
  expect((await loadFromJson('{"workStart":"07:30"}')).wasUnreadable).toBe(false);
});

test("loading leaves an unreadable record in storage", async () => {
  const storage = new InMemoryKeyValueStore({ settings: PARTLY_INVALID_JSON });

  await loadSettings(storage);

  expect(storage.writtenKeys).toEqual([]);
});

test("an update with an invalid field is rejected", async () => {
  const settings = await loadSettings(new InMemoryKeyValueStore());

  await expect(settings.update((current) => ({ ...current, workDays: [] }))).rejects.toThrow();
});
