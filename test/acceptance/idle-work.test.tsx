import { screen } from "@testing-library/react-native";

import * as TaskMarks from "@/components/TaskMarks";
import { TASK_KEY_PREFIX } from "@/lib/tasks/task-repository";

import { signIn, syncDevices } from "../integration/sync/sync-devices";
import { buildTask, toIsoInstant } from "../support/build-task";
import { advanceTime, changeAppState, renderApp, selectSegment } from "../support/render-app";

const MINUTE_MS = 60_000;

const buildBlock = (title: string, time: string) =>
  buildTask({ title, scheduledStart: toIsoInstant(`2027-02-10T${time}`) });

/** Opens All Tasks on synced tasks at 13:29, and records the work that follows. */
async function openFilter(filterLabel: string) {
  const { services } = await renderApp({
    url: "/tasks",
    now: "2027-02-10T13:29",
    tasks: [
      buildTask({ title: "Unscheduled", dueDate: "2027-02-11" }),
      buildTask({ title: "Finished", completedAt: toIsoInstant("2027-02-10T09:00") }),
      buildBlock("Ended", "09:00"),
      buildBlock("Ending", "13:00"),
      buildBlock("Ahead", "16:00"),
    ],
    prepare: async (runtime) => {
      await signIn(runtime);
      await syncDevices(runtime);
    },
  });
  await selectSegment(filterLabel);
  expect(screen.getAllByRole("checkbox")).not.toEqual([]);

  // Every row calls useTaskMarks once in each render.
  const renderSpy = jest.spyOn(TaskMarks, "useTaskMarks");
  const writeOffset = services.storage.writtenKeys.length;
  const getWork = () => ({
    renderedTitles: renderSpy.mock.calls.map(([task]) => task.title),
    writtenTaskKeys: services.storage.writtenKeys
      .slice(writeOffset)
      .filter((key) => key.startsWith(TASK_KEY_PREFIX)),
  });
  return { getWork, requests: services.syncServer!.requests };
}

afterEach(() => jest.restoreAllMocks());

test.each(["Open", "Scheduled", "Done"])(
  "the minute tick writes no task and renders no row in %s",
  async (filterLabel) => {
    const { getWork } = await openFilter(filterLabel);

    await advanceTime(MINUTE_MS);

    expect(getWork()).toEqual({ renderedTitles: [], writtenTaskKeys: [] });
  },
);

test("the minute tick renders only the row that became missed, and writes no task", async () => {
  const { getWork } = await openFilter("Missed");

  await advanceTime(MINUTE_MS);

  expect(getWork()).toEqual({ renderedTitles: ["Ending"], writtenTaskKeys: [] });
});

test("a sync that changes nothing writes no task and renders no row", async () => {
  const { getWork, requests } = await openFilter("Open");
  const requestOffset = requests.length;

  await changeAppState("background");
  await changeAppState("active");

  expect(requests.slice(requestOffset).map(({ route }) => route)).toEqual(["GET /sync/pull"]);
  expect(getWork()).toEqual({ renderedTitles: [], writtenTaskKeys: [] });
});
