import { v4 as createUuidV4 } from "uuid";

import type { TaskFields } from "@/domain/task/task";

import { EditHistory } from "./edit-history";
import {
  addTask,
  DAY_MS,
  editTask,
  HOUR_MS,
  restartDevice,
  SUBJECT,
  syncDevices,
  SyncFixture,
  type Device,
} from "./sync-devices";
import { InMemoryKeyValueStore } from "../../fakes/InMemoryKeyValueStore";
import { createAdapter, type ServerRequest } from "../../InMemorySyncServer";

const DEVICE_COUNT = 4;
const STEP_COUNT = 120;
const CLOCK_SKEWS_MS = [0, 0, -HOUR_MS, HOUR_MS, -3 * DAY_MS, 180 * DAY_MS];

/** Fails a write now and then, which can be in the middle of a batch. */
class FaultyStore extends InMemoryKeyValueStore {
  constructor(private readonly shouldFail: () => boolean) {
    super();
  }

  protected override recordWrite(key: string): void {
    if (this.shouldFail()) throw new Error(`simulated failure to write key "${key}"`);
  }
}

/** Four real engines and one server under random faults. The same seed gives the same run. */
export class Simulation {
  readonly fixture = new SyncFixture();
  readonly history = new EditHistory();
  readonly devices: Device[] = [];
  private readonly syncingDevices = new Set<Device>();
  private readonly lateRequests: ServerRequest[] = [];
  private restoreBackup: (() => void) | null = null;
  private hasFaults = false;
  private isEditing = false;
  private valueCount = 0;

  constructor(private randomState: number) {}

  async run(): Promise<void> {
    const { server } = this.fixture;
    server.pageSize = 3;
    const adapter = createAdapter((request) => this.sendRequest(request));
    for (let deviceIndex = 0; deviceIndex < DEVICE_COUNT; deviceIndex += 1) {
      const device = await this.fixture.loadDevice({
        syncServer: Object.assign(Object.create(server), { adapter }),
        storage: new FaultyStore(() => !this.isEditing && this.drawFault(0.02)),
        createId: () =>
          createUuidV4({ random: Uint8Array.from({ length: 16 }, () => this.drawNumber() * 256) }),
      });
      this.devices.push(device);
    }

    this.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.runStep();
    this.hasFaults = false;

    this.lateRequests.forEach((request) => this.deliverRequest(request));
    // A restored task can wait one round for its replacement id, and the last round only pulls.
    await syncDevices(...this.devices, ...this.devices, ...this.devices);
  }

  /** A linear congruential generator, in [0, 1). */
  private drawNumber(): number {
    this.randomState = (Math.imul(this.randomState, 1664525) + 1013904223) >>> 0;
    return this.randomState / 2 ** 32;
  }

  private drawFault(probability: number): boolean {
    return this.hasFaults && this.drawNumber() < probability;
  }

  private drawItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.drawNumber() * items.length)]!;
  }

  private deliverRequest(request: ServerRequest) {
    const response = this.fixture.server.handleRequest(request);
    this.history.recordServerTasks(this.fixture.server.getTasks(SUBJECT));
    return response;
  }

  private async sendRequest(request: ServerRequest) {
    if (this.drawFault(0.08)) this.lateRequests.push(request);
    if (this.drawFault(0.1)) return null;
    if (this.drawFault(0.08)) this.deliverRequest(request);
    const response = this.deliverRequest(request);
    // Any device, this one included, can act while the response is on its way.
    while (this.drawFault(0.25)) await this.runStep();
    return this.drawFault(0.1) ? null : response;
  }

  private async runStep(): Promise<void> {
    const { fixture } = this;
    const device = this.drawItem(this.devices);
    const draw = this.drawNumber();
    fixture.advanceTime(this.drawItem([0, 1, 1000, 60_000]));

    if (draw < 0.45) await this.makeEdit(device);
    else if (draw < 0.83) await this.syncDevice(device);
    else if (draw < 0.89) this.deliverLateRequest();
    else if (draw < 0.94) device.clock.skewMs = this.drawItem(CLOCK_SKEWS_MS);
    else if (draw < 0.97) await this.restart(device);
    else if (draw < 0.985) this.purgeTombstones();
    else this.backUpOrRestore();
  }

  private drawChanges(device: Device, isDeleted: boolean): Partial<TaskFields> {
    if (isDeleted) return { deletedAt: null };
    this.valueCount += 1;
    const now = device.services.getNow().toISOString();
    return this.drawItem<Partial<TaskFields>>([
      { title: `Title ${this.valueCount}` },
      { title: `Title ${this.valueCount}`, priority: "low" },
      { notes: `Notes ${this.valueCount}` },
      { notes: `Notes ${this.valueCount}`, priority: "high" },
      { durationMin: 5 + (this.valueCount % 400) },
      { scheduledStart: now },
      { completedAt: now },
      { completedAt: null, scheduledStart: null },
      { recurrence: { anchorDate: "2027-02-10", frequency: "daily", interval: 1 } },
      { deletedAt: now },
    ]);
  }

  private async makeEdit(device: Device): Promise<void> {
    const tasks = device.tasks.getSnapshot();
    const task = tasks.length > 0 && this.drawNumber() > 0.15 ? this.drawItem(tasks) : undefined;
    this.isEditing = true;
    if (task) await editTask(device, task.id, this.drawChanges(device, task.deletedAt !== null));
    else await addTask(device, "New task");
    this.isEditing = false;
    // Completing a repeating task also writes its next occurrence.
    for (const changedTask of device.tasks.getSnapshot()) {
      const previousTask = tasks.find(({ id }) => id === changedTask.id);
      this.history.recordEdit(device.installation.deviceId, previousTask, changedTask);
    }
  }

  private async syncDevice(device: Device): Promise<void> {
    // A step inside a device's own request would wait for that request for ever.
    if (this.syncingDevices.has(device)) return;
    this.syncingDevices.add(device);
    await device.sync.run();
    this.syncingDevices.delete(device);
  }

  private async restart(device: Device): Promise<void> {
    if (this.syncingDevices.has(device)) return;
    this.devices[this.devices.indexOf(device)] = await restartDevice(device);
  }

  private deliverLateRequest(): void {
    if (this.lateRequests.length > 0) this.deliverRequest(this.drawItem(this.lateRequests));
  }

  private purgeTombstones(): void {
    const { server } = this.fixture;
    const tasks = server.getTasks(SUBJECT);
    this.fixture.advanceTime(31 * DAY_MS);
    server.purgeTombstones();
    this.history.recordPurge(tasks.filter((task) => !server.getTasks(SUBJECT).includes(task)));
  }

  private backUpOrRestore(): void {
    this.restoreBackup?.();
    this.history.hasRestoredBackup ||= this.restoreBackup !== null;
    this.restoreBackup = this.restoreBackup ? null : this.fixture.server.createBackup();
  }
}
