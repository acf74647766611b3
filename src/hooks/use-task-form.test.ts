import { act, renderHook } from "@testing-library/react-native";

import { pickFormValues, type TaskFormValues } from "@/lib/tasks/task-form-values";

import { useTaskForm } from "./use-task-form";
import { buildTask } from "../../test/support/build-task";

const VALID_VALUES = pickFormValues(buildTask());

async function submitValues(values: TaskFormValues) {
  const { result } = renderHook(() => useTaskForm(values));
  const onValid = jest.fn();
  const onInvalid = jest.fn();
  await act(() => result.current.handleSubmit(onValid, onInvalid)());
  return {
    submittedValues: onValid.mock.lastCall?.[0],
    invalidFieldNames: Object.keys(onInvalid.mock.lastCall?.[0] ?? {}),
  };
}

test("valid values are submitted", async () => {
  expect(await submitValues(VALID_VALUES)).toEqual({
    submittedValues: VALID_VALUES,
    invalidFieldNames: [],
  });
});

test.each<[string, Partial<TaskFormValues>]>([
  ["a blank title", { title: " " }],
  ["two invalid fields", { title: "", durationMin: 0 }],
  [
    "an invalid nested value",
    { recurrence: { anchorDate: "2027-02-10", frequency: "daily", interval: 0 } },
  ],
])("with %s, each invalid field has an error and nothing is submitted", async (_name, changes) => {
  expect(await submitValues({ ...VALID_VALUES, ...changes })).toEqual({
    submittedValues: undefined,
    invalidFieldNames: Object.keys(changes),
  });
});
