import { MAX_BATCH_BYTES } from "@/lib/sync/push-changes";

import {
  addTask,
  addTasks,
  DAY_MS,
  deleteTask,
  editTask,
  getTitles,
  HOUR_MS,
  SUBJECT,
  syncDevices,
  SyncFixture,
  type Device,
} from "./sync-devices";

const PULL = "GET /sync/pull";
const PUSH = "POST /sync/push";

let fixture: SyncFixture;
let device: Device;
beforeEach(async () => {
  fixture = new SyncFixture();
  device = await fixture.loadDevice();
});
afterEach(() => jest.useRealTimers());

function getPushBodies(): string[] {
  return fixture.server.requests.flatMap(({ route, body }) => (route === PUSH ? body! : []));
}

describe("requests", () => {
  test("nothing is sent before sync is turned on", async () => {
    fixture = new SyncFixture();
    const signedOut = await fixture.loadSignedOutDevice();
    await addTask(signedOut, "Call plumber");

    expect(await signedOut.sync.run()).toEqual({ status: "skipped" });
    expect(fixture.server.requests).toEqual([]);
  });

  test("request bodies hold only the protocol's fields", async () => {
    const id = await addTask(device, "Call plumber");
    const localFields = { conflictText: { title: "Losing title" }, isRestored: true };
    await device.tasks.write(() => ({ tasks: [{ ...device.tasks.getTask(id)!, ...localFields }] }));

    await syncDevices(device);

    const [session, push] = fixture.server.requests.flatMap(({ body }) =>
      body ? JSON.parse(body) : [],
    );
    const fieldNames = [
      ...["title", "notes", "priority", "dueDate", "durationMin", "scheduledStart"],
      ...["completedAt", "deletedAt", "recurrence"],
    ];
    const metadataNames = ["id", "source", "createdAt", "updatedAt", "deviceId", "fieldUpdatedAt"];
    expect(Object.keys(session)).toEqual(["provider", "idToken", "nonce"]);
    expect(Object.keys(push)).toEqual(["epoch", "tasks"]);
    expect(Object.keys(push.tasks[0])).toEqual([...fieldNames, ...metadataNames]);
    expect(Object.keys(push.tasks[0].fieldUpdatedAt)).toEqual(fieldNames);
    expect(JSON.stringify(fixture.server.requests)).not.toContain(device.installation.installId);
  });

  test("1,200 tasks are pushed in batches that the server accepts", async () => {
    await addTasks(device, 1200);

    await syncDevices(device);

    expect(fixture.server.getTasks(SUBJECT)).toHaveLength(1200);
  });

  test("a batch is capped by bytes, not by characters", async () => {
    await addTasks(device, 60, { notes: "語".repeat(5000) });

    await syncDevices(device);

    const byteCounts = getPushBodies().map((body) => Buffer.byteLength(body));
    expect(byteCounts).toHaveLength(3);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  });

  test("callers that arrive during a sync share the next one", async () => {
    let laterRuns: Promise<unknown>[] = [];
    fixture.interceptRequest(PULL, () => {
      laterRuns = [device.sync.run(), device.sync.run(), device.sync.run()];
    });

    await device.sync.run();
    await Promise.all(laterRuns);

    expect(fixture.countRequests(PULL)).toBe(2);
  });

  test("an edit during a push is kept and sent next", async () => {
    const id = await addTask(device, "Call plumber");
    fixture.interceptRequest(PUSH, () => editTask(device, id, { title: "Call electrician" }));

    await syncDevices(device);

    expect(device.tasks.getTask(id)).toMatchObject({ title: "Call electrician" });
    expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Call electrician"]);
  });
});

describe("local writes", () => {
  test("a sync that changes nothing writes nothing and notifies no subscriber", async () => {
    await addTasks(device, 3);
    await syncDevices(device, device);
    const listener = jest.fn();
    device.tasks.subscribe(listener);
    device.services.storage.writtenKeys.length = 0;

    await syncDevices(device);

    expect(device.services.storage.writtenKeys).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test("pulling back this device's own push keeps the same task objects", async () => {
    await addTasks(device, 3);
    await syncDevices(device);
    const snapshot = device.tasks.getSnapshot();

    await syncDevices(device);

    expect(device.tasks.getSnapshot()).toBe(snapshot);
  });

  test("a first sync notifies subscribers once a page", async () => {
    await addTasks(device, 1200);
    await syncDevices(device);
    const second = await fixture.loadDevice();
    const listener = jest.fn();
    second.tasks.subscribe(listener);

    await syncDevices(second);

    expect(second.tasks.getSnapshot()).toHaveLength(1200);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test("a page that could not be stored is pulled again", async () => {
    const { first, second, id } = await fixture.shareTask();
    await editTask(first, id, { title: "Call electrician" });
    await syncDevices(first);
    jest.spyOn(second.services.storage, "multiSet").mockRejectedValueOnce(new Error("disk full"));

    expect(await second.sync.run()).toEqual({ status: "failed", failure: "deviceError" });
    await syncDevices(second);

    expect(second.tasks.getTask(id)?.title).toBe("Call electrician");
  });
});

describe("the clock offset", () => {
  test("makes an edit on a slow device outrank an earlier one that it has not seen", async () => {
    const { first, second, id } = await fixture.shareTask();
    second.clock.skewMs = -HOUR_MS;
    await syncDevices(second);
    await editTask(first, id, { priority: "low" });
    fixture.advanceTime(60_000);
    await editTask(second, id, { priority: "high" });

    await syncDevices(first, second);

    expect(second.tasks.getTask(id)?.priority).toBe("high");
  });

  test("ignores a request during which the app was suspended", async () => {
    fixture.interceptRequest(PULL, () => fixture.advanceTime(DAY_MS));

    await syncDevices(device);

    expect(device.clockOffsetMs.getSnapshot()).toBe(0);
  });
});

describe("failures", () => {
  test.each([
    [400, "serverError"],
    [401, "unauthorized"],
    [403, "refused"],
    [409, "serverError"],
    [413, "storageFull"],
    [429, "serverError"],
    [500, "serverError"],
    [503, "serverError"],
    [507, "storageFull"],
    [200, "serverError"],
  ])(
    "an empty %i response to a push is %s, and the task stays pending",
    async (status, failure) => {
      const id = await addTask(device, "Call plumber");
      fixture.interceptRequest(PULL, () => (fixture.server.refusalStatus = status));

      expect(await device.sync.run()).toEqual({ status: "failed", failure });
      expect(device.tasks.getTask(id)?.syncState).toBe("pending");
    },
  );

  test("a request times out after 15 seconds, and the task stays pending", async () => {
    jest.useFakeTimers();
    const id = await addTask(device, "Call plumber");
    fixture.server.delayMs = 60_000;
    const onResult = jest.fn();
    void device.sync.run().then(onResult);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onResult).toHaveBeenCalledWith({ status: "failed", failure: "timeout" });
    expect(device.tasks.getTask(id)?.syncState).toBe("pending");
  });

  test("past the quota a new task stays pending while an edit is saved", async () => {
    const { first, id } = await fixture.shareTask();
    fixture.server.taskQuota = 1;
    const newId = await addTask(first, "Draft quote");
    await editTask(first, id, { priority: "high" });

    expect(await first.sync.run()).toEqual({ status: "failed", failure: "storageFull" });
    expect(first.tasks.getTask(newId)?.syncState).toBe("pending");
    expect(first.tasks.getTask(id)?.syncState).toBe("synced");
  });

  test("a deletion makes room for a waiting task in the same sync", async () => {
    fixture.server.taskQuota = 1;
    await addTask(device, "Draft quote");
    const { id } = await fixture.shareTask();
    await device.sync.run();

    await deleteTask(device, id);
    await syncDevices(device);

    expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Draft quote"]);
  });

  describe("an invalid task", () => {
    let id: string;
    beforeEach(async () => {
      id = await addTask(device, "Call plumber");
      await device.tasks.write(() => ({ tasks: [{ ...device.tasks.getTask(id)!, notes: "\0" }] }));
      await addTask(device, "Draft quote");
      await syncDevices(device);
    });

    test("is kept with the reason, and does not block the others", () => {
      expect(device.tasks.getTask(id)?.rejectionMessage).toContain("NUL");
      expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Draft quote"]);
    });

    test("is not sent again", async () => {
      await syncDevices(device);

      expect(fixture.countRequests(PUSH)).toBe(1);
    });

    test("is sent again after an edit", async () => {
      await editTask(device, id, { notes: "Kitchen tap" });
      await syncDevices(device);

      expect(device.tasks.getTask(id)?.syncState).toBe("synced");
    });
  });
});
