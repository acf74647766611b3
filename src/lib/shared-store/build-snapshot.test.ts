import { buildTask, toIsoInstant } from "../../../test/support/build-task";
import { buildTestSnapshot } from "../../../test/support/build-test-snapshot";

test("the snapshot does not grow with done tasks", () => {
  const openTask = buildTask();
  const completedAt = toIsoInstant("2027-02-01T10:00");
  const doneTasks = Array.from({ length: 100 }, () => buildTask({ completedAt }));

  expect(buildTestSnapshot([openTask, ...doneTasks])).toEqual(buildTestSnapshot([openTask]));
});

test("the snapshot holds no notes", () => {
  const snapshot = buildTestSnapshot([buildTask({ notes: "Door code 4711" })]);

  expect(JSON.stringify(snapshot)).not.toContain("Door code");
});

test("doneCount follows the local date", () => {
  const tasks = ["2027-02-09T23:59", "2027-02-10T00:00", "2027-02-10T00:30"].map((time) =>
    buildTask({ completedAt: toIsoInstant(time) }),
  );

  expect(buildTestSnapshot(tasks).doneCount).toBe(2);
});
