import supertest from "supertest";

import { pullResponseSchema, pushResponseSchema, type SyncTask } from "../../src/sync/schemas.js";

/** The least that a device must do to follow the protocol. It is not edited during a sync. */
export class ProtocolDevice {
  private readonly tasks = new Map<string, SyncTask>();
  private readonly pendingIds = new Set<string>();
  private epoch?: string;
  private since?: string;

  constructor(private readonly sessionToken: string) {}

  saveTasks(tasks: SyncTask[]) {
    for (const task of tasks) {
      this.tasks.set(task.id, task);
      this.pendingIds.add(task.id);
    }
  }

  getTasks() {
    return new Map(this.tasks);
  }

  /** Rejects on any failure, which leaves the tasks pending. */
  async sync(url: string) {
    const agent = supertest.agent(url).auth(this.sessionToken, { type: "bearer" });
    await this.pull(agent);
    await this.push(agent);
  }

  private async pull(agent: supertest.Agent): Promise<void> {
    const response = await agent.get("/sync/pull").query({ since: this.since }).expect(200);
    const page = pullResponseSchema.parse(response.body);
    if (page.epoch !== this.epoch) {
      this.epoch = page.epoch;
      this.since = undefined;
      this.saveTasks([...this.tasks.values()]);
      return this.pull(agent);
    }

    for (const task of page.tasks) {
      if (!this.pendingIds.has(task.id)) this.tasks.set(task.id, task);
    }
    this.since = page.nextSince;
    if (page.hasMore) return this.pull(agent);
  }

  private async push(agent: supertest.Agent) {
    const tasks = [...this.pendingIds].map((id) => this.tasks.get(id)!);
    if (tasks.length === 0) return;

    const response = await agent.post("/sync/push").send({ epoch: this.epoch, tasks }).expect(200);
    pushResponseSchema.parse(response.body).results.forEach((result, index) => {
      if (result.status === "merged") this.tasks.set(result.task.id, result.task);
      else if (result.status !== "saved") throw new Error(`unexpected status ${result.status}`);
      this.pendingIds.delete(tasks[index].id);
    });
  }
}
