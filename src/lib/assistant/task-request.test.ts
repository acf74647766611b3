import fc from "fast-check";

import { taskFieldsSchema } from "@/domain/task/task";

import { parseTaskRequest } from "./task-request";

test("valid parameters are read, and any other is dropped", () => {
  const parameters = { title: " Buy milk ", date: "2027-02-11", duration: "45", source: "typed" };

  expect(parseTaskRequest(parameters)).toEqual({
    title: "Buy milk",
    date: "2027-02-11",
    duration: 45,
  });
});

test.each([
  ["1", 5],
  ["9000", 480],
  ["soon", undefined],
  ["", undefined],
])("the duration %j becomes %j", (duration, expectedDuration) => {
  expect(parseTaskRequest({ duration }).duration).toBe(expectedDuration);
});

test.each(["2027-02-30", "0000-02-10"])("the date %s counts as absent", (date) => {
  expect(parseTaskRequest({ date }).date).toBeUndefined();
});

test("any parameters give values that a task accepts", () => {
  const value = fc.oneof(fc.anything(), fc.string({ unit: "binary" }), fc.integer().map(String));
  const parameters = fc.record(
    { title: value, date: value, duration: value },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(parameters, (values) => {
      const { title, date, duration } = parseTaskRequest(values);
      expect(title).not.toContain("\0");
      taskFieldsSchema.partial().parse({ dueDate: date, durationMin: duration });
    }),
    { seed: 8, numRuns: 1000 },
  );
});
