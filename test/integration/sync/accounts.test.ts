import { SESSION_TOKEN_KEY } from "@/lib/sync/session";

import {
  addTask,
  deleteTask,
  getTitles,
  restartDevice,
  signIn,
  SUBJECT,
  syncDevices,
  SyncFixture,
  type Device,
} from "./sync-devices";

const OTHER_SUBJECT = "other-account";

let fixture: SyncFixture;
let device: Device;
beforeEach(async () => {
  fixture = new SyncFixture();
  device = (await fixture.shareTask()).first;
});

const getServerTitles = (subject: string) => getTitles(fixture.server.getTasks(subject));
const getSessionToken = () => device.services.secureStore.getItem(SESSION_TOKEN_KEY);

describe("signing in", () => {
  test("for the first time uploads the device's tasks without a question", async () => {
    const newDevice = await fixture.loadSignedOutDevice();
    await addTask(newDevice, "Draft quote");

    await signIn(newDevice);
    await syncDevices(newDevice);

    expect(getServerTitles(SUBJECT)).toEqual(["Call plumber", "Draft quote"]);
  });

  test.each(["cancelled", "unavailable"] as const)("that is %s leaves sync off", async (status) => {
    const newDevice = await fixture.loadSignedOutDevice();
    newDevice.services.identityProvider.failure = status;

    expect(await signIn(newDevice)).toEqual({ status });
    expect(newDevice.sync.account.getSnapshot().mode).toBe("off");
  });

  test("offline fails and keeps the current session", async () => {
    fixture.server.isOffline = true;
    const result = await signIn(device, OTHER_SUBJECT, "remove");
    fixture.server.isOffline = false;

    expect(result).toEqual({ status: "failed", failure: "unreachable" });
    await syncDevices(device);
  });

  test("keeps the session token out of plain storage", async () => {
    const storedText = [...device.services.storage.values.values()].join();

    expect(storedText).not.toContain(await getSessionToken());
  });

  test("lasts through a restart", async () => {
    expect(await (await restartDevice(device)).sync.run()).toEqual({ status: "synced" });
  });

  test("does not last through a reinstall, which the secure store survives", async () => {
    await fixture.loadSignedOutDevice({ secureStore: device.services.secureStore });

    expect(await getSessionToken()).toBeNull();
  });

  test("is needed again when the secure store has lost the token", async () => {
    await device.services.secureStore.removeItem(SESSION_TOKEN_KEY);

    expect(await device.sync.run()).toEqual({ status: "failed", failure: "unauthorized" });
  });
});

describe("a different account", () => {
  test("gets nothing while the user is asked, with the count of unsynced tasks", async () => {
    await device.sync.signOut();
    await addTask(device, "Draft quote");
    device.services.identityProvider.subject = OTHER_SUBJECT;
    const chooseTransfer = jest.fn(async () => {
      await device.sync.run();
      return null;
    });

    await device.sync.signIn(chooseTransfer);

    expect(chooseTransfer).toHaveBeenCalledWith(1);
    expect(getServerTitles(OTHER_SUBJECT)).toEqual([]);
  });

  test("is not used when the user cancels", async () => {
    await addTask(device, "Draft quote");

    expect(await signIn(device, OTHER_SUBJECT, null)).toEqual({ status: "cancelled" });
    await syncDevices(device);

    expect(getServerTitles(SUBJECT)).toEqual(["Call plumber", "Draft quote"]);
  });

  test("gets every task when the user adds them", async () => {
    await signIn(device, OTHER_SUBJECT, "add");
    await syncDevices(device);

    expect(getServerTitles(OTHER_SUBJECT)).toEqual(["Call plumber"]);
  });

  test("does not get the text of deleted tasks", async () => {
    await deleteTask(device, await addTask(device, "Private note"));

    await signIn(device, OTHER_SUBJECT, "add");
    await syncDevices(device);

    expect(fixture.server.getTasks(OTHER_SUBJECT)).toMatchObject([{ title: "Call plumber" }]);
  });

  test("replaces the device's tasks when the user removes them", async () => {
    const otherDevice = await fixture.loadSignedOutDevice();
    await signIn(otherDevice, OTHER_SUBJECT);
    await addTask(otherDevice, "Book the van");
    await syncDevices(otherDevice);

    await signIn(device, OTHER_SUBJECT, "remove");
    await syncDevices(device);

    expect(getTitles(device.tasks.getSnapshot())).toEqual(["Book the van"]);
    expect(getServerTitles(SUBJECT)).toEqual(["Call plumber"]);
  });

  test("gets nothing when the removal fails", async () => {
    jest.spyOn(device.services.storage, "multiRemove").mockRejectedValueOnce(new Error("I/O"));

    const result = await signIn(device, OTHER_SUBJECT, "remove");
    await (await restartDevice(device)).sync.run();

    expect(result).toEqual({ status: "failed", failure: "deviceError" });
    expect(getServerTitles(OTHER_SUBJECT)).toEqual([]);
  });

  test("does not receive the page of a sync that was running for the previous one", async () => {
    const newDevice = await fixture.loadDevice();
    await addTask(newDevice, "Draft quote");
    let switchAccount: Promise<unknown> | undefined;
    fixture.interceptRequest("GET /sync/pull", () => {
      switchAccount = signIn(newDevice, OTHER_SUBJECT, "remove");
      return new Promise((resolve) => setImmediate(resolve));
    });

    await newDevice.sync.run();
    await switchAccount;

    expect(newDevice.tasks.getSnapshot()).toEqual([]);
  });
});

describe("signing out", () => {
  test("ends the session on the server", async () => {
    const sessionToken = (await getSessionToken())!;

    await device.sync.signOut();
    await new Promise((resolve) => setImmediate(resolve));

    expect(fixture.server.handleRequest({ route: "GET /sync/pull", sessionToken }).status).toBe(
      401,
    );
  });

  test("works offline and keeps the tasks", async () => {
    fixture.server.isOffline = true;

    expect(await device.sync.signOut()).toEqual({ status: "done" });
    expect(await getSessionToken()).toBeNull();
    expect(getTitles(device.tasks.getSnapshot())).toEqual(["Call plumber"]);
  });

  test("and in again uploads the changes made in between, without a question", async () => {
    await device.sync.signOut();
    await addTask(device, "Draft quote");

    await signIn(device);
    await syncDevices(device);

    expect(getServerTitles(SUBJECT)).toEqual(["Call plumber", "Draft quote"]);
  });
});

describe("erasing the synced data", () => {
  test("empties the server, turns sync off and keeps the device's tasks", async () => {
    await device.sync.eraseAccount();

    expect(getServerTitles(SUBJECT)).toEqual([]);
    expect(await device.sync.run()).toEqual({ status: "skipped" });
    expect(device.tasks.getSnapshot()).toMatchObject([{ syncState: "pending" }]);
  });

  test("stops another device from uploading its tasks again", async () => {
    const otherDevice = await fixture.loadDevice();
    await syncDevices(otherDevice);

    await device.sync.eraseAccount();

    expect(await otherDevice.sync.run()).toEqual({ status: "failed", failure: "unauthorized" });
  });

  test("fails when a captive portal answers in the server's place", async () => {
    fixture.server.refusalStatus = 200;

    expect(await device.sync.eraseAccount()).toEqual({ status: "failed", failure: "serverError" });
    expect(device.sync.account.getSnapshot().mode).toBe("on");
  });
});

test("after the account record became unreadable, a sign-in asks before uploading", async () => {
  device.services.storage.values.set("syncAccount", "{");
  const restartedDevice = await restartDevice(device);
  const chooseTransfer = jest.fn(async () => null);

  await restartedDevice.sync.signIn(chooseTransfer);

  expect(chooseTransfer).toHaveBeenCalled();
});
