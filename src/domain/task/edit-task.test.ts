import { editTask } from "./edit-task";
import { buildTask } from "../../../test/support/build-task";

const STAMP = { instant: "2027-02-10T09:00:00.000Z", deviceId: "second-device" };
const syncedTask = buildTask({ syncState: "synced", pendingFields: [] });

test("only the edited field gets a new timestamp", () => {
  const { fieldUpdatedAt } = editTask(
    syncedTask,
    { title: "Call roofer", priority: "medium" },
    STAMP,
  );

  expect(fieldUpdatedAt).toEqual({ ...syncedTask.fieldUpdatedAt, title: STAMP.instant });
});

test("the edited field becomes pending", () => {
  expect(editTask(syncedTask, { priority: "high" }, STAMP)).toMatchObject({
    syncState: "pending",
    pendingFields: ["priority"],
  });
});

test("an edit on a slow clock still outranks the value that it replaces", () => {
  const slowStamp = { ...STAMP, instant: "2026-01-01T00:00:00.000Z" };

  expect(editTask(syncedTask, { notes: "Later" }, slowStamp).fieldUpdatedAt.notes).toBe(
    "2027-02-09T08:00:00.001Z",
  );
});

test("an edit that changes nothing returns the same task", () => {
  expect(editTask(syncedTask, { title: `${syncedTask.title} ` }, STAMP)).toBe(syncedTask);
});

test("an edit lets sync try a rejected task again", () => {
  const rejectedTask = buildTask({ rejectionMessage: "title is invalid" });

  expect(editTask(rejectedTask, { title: "Call roofer" }, STAMP).rejectionMessage).toBeUndefined();
});

test("a blank title is refused", () => {
  expect(() => editTask(syncedTask, { title: " " }, STAMP)).toThrow(/title/);
});
