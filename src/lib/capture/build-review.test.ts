import { randomUUID } from "node:crypto";

import { buildReview } from "./build-review";

const OPTIONS = { now: new Date("2027-02-10T08:00"), locale: "en-GB", createId: randomUUID };
const presetFields = { dueDate: "2027-02-19" };

test("the date of a heading wins over a later preset date", () => {
  const text = "Thursday:\n- Call the plumber\n- Dentist at 3pm";

  const { candidates } = buildReview(
    { source: "typed", text, presetFields: { dueDate: "2027-02-20" } },
    { now: new Date("2027-02-10T08:00"), locale: "en-GB", createId: () => "id" },
  );

  expect(candidates.map(({ values }) => values.dueDate)).toEqual(["2027-02-11", "2027-02-11"]);
});

test("a candidate without a date of its own takes the preset due date", () => {
  const text = "Call plumber tomorrow\nBuy milk";

  const { candidates } = buildReview({ source: "typed", text, presetFields }, OPTIONS);

  expect(candidates.map(({ values }) => values.dueDate)).toEqual(["2027-02-11", "2027-02-19"]);
});

test("the preset due date does not turn a title and its notes into several tasks", () => {
  const text = "Call plumber\nBuy milk";

  const { initialMode } = buildReview({ source: "typed", text, presetFields }, OPTIONS);

  expect(initialMode).toBe("single");
});
