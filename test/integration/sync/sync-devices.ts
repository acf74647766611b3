import type { Task, TaskFields } from "@/domain/task/task";
import type { TaskTransfer } from "@/lib/sync/session";

import { InMemorySyncServer } from "../../InMemorySyncServer";
import type { FakeServices } from "../../support/create-fake-services";
import { loadTestRuntime, type TestRuntime } from "../../support/load-test-runtime";

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const SUBJECT = "first-account";

/** `clock.skewMs` is how far the device's clock is ahead of the server's. */
export type Device = TestRuntime & { clock: { skewMs: number } };

/** A server and its devices, on one clock that moves only when told to. */
export class SyncFixture {
  nowMs = Date.parse("2027-02-10T12:00:00Z");
  readonly server = new InMemorySyncServer(() => this.nowMs);

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
  }

  async loadSignedOutDevice(services: Partial<FakeServices> = {}): Promise<Device> {
    const clock = { skewMs: 0 };
    const getNow = () => new Date(this.nowMs + clock.skewMs);
    const runtime = await loadTestRuntime({
      services: { syncServer: this.server, getNow, ...services },
    });
    return { ...runtime, clock };
  }

  async loadDevice(services: Partial<FakeServices> = {}): Promise<Device> {
    const device = await this.loadSignedOutDevice(services);
    await signIn(device);
    return device;
  }

  /** Two devices that both hold one synced task. */
  async shareTask(fields: Partial<TaskFields> = {}) {
    const first = await this.loadDevice();
    const second = await this.loadDevice();
    const id = await addTask(first, "Call plumber", fields);
    await syncDevices(first, second);
    this.advanceTime(1000);
    return { first, second, id };
  }

  countRequests(route: string): number {
    return this.server.requests.filter((request) => request.route === route).length;
  }

  /** Runs `action` once, after the server has handled a request and before it answers. */
  interceptRequest(route: string, action: () => unknown): void {
    this.server.beforeResponse = (request) => {
      if (request.route !== route) return undefined;
      this.server.beforeResponse = undefined;
      return action();
    };
  }
}

export function signIn(
  device: TestRuntime,
  subject = SUBJECT,
  transfer: TaskTransfer | null = null,
) {
  device.services.identityProvider.subject = subject;
  return device.sync.signIn(async () => transfer);
}

export async function restartDevice({ services, clock }: Device): Promise<Device> {
  return { ...(await loadTestRuntime({ services })), clock };
}

export async function syncDevices(...devices: TestRuntime[]): Promise<void> {
  for (const device of devices) expect(await device.sync.run()).toEqual({ status: "synced" });
}

export async function addTask(
  device: TestRuntime,
  title: string,
  fields: Partial<TaskFields> = {},
) {
  const id = device.services.createId();
  await device.tasks.createTasks([{ id, title, source: "typed", ...fields }]);
  return id;
}

export function addTasks(device: TestRuntime, count: number, fields: Partial<TaskFields> = {}) {
  return device.tasks.createTasks(
    Array.from({ length: count }, (_value, taskIndex) => ({
      id: device.services.createId(),
      title: `Task ${taskIndex}`,
      source: "typed",
      ...fields,
    })),
  );
}

/** Resolves with the function that undoes the edit. */
export function editTask(device: TestRuntime, id: string, changes: Partial<TaskFields>) {
  return device.tasks.editTasks([{ id, changes }]);
}

export function deleteTask(device: TestRuntime, id: string) {
  return editTask(device, id, { deletedAt: device.services.getNow().toISOString() });
}

export function getTitles(tasks: readonly Pick<Task, "title" | "deletedAt">[]): string[] {
  return tasks.flatMap((task) => (task.deletedAt === null ? task.title : [])).sort();
}
