import { findMatchingTask } from "./match-task";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";

const NOW = new Date("2027-02-10T11:40");

test.each([
  ["call plumber", "Call plumber"],
  ["Plumber.", "Call plumber back"],
  ["reserver l’hotel", "Réserver l'hôtel"],
  ["plum", undefined],
  ["call dentist", undefined],
  ["?!", undefined],
])("%j matches %j", (spokenTitle, expectedTitle) => {
  const titles = ["Call plumber back", "Call plumber", "Réserver l'hôtel"];
  const tasks = titles.map((title) => buildTask({ title }));

  expect(findMatchingTask(tasks, spokenTitle, NOW)?.title).toBe(expectedTitle);
});

test("of two equal titles, the task without a block ahead of it matches", () => {
  const scheduledTask = buildTask({ scheduledStart: toIsoInstant("2027-02-10T15:00") });
  const missedTask = buildTask({ scheduledStart: toIsoInstant("2027-02-10T09:00") });

  expect(findMatchingTask([scheduledTask, missedTask], "Call plumber", NOW)).toBe(missedTask);
});
