import { randomUUID } from "node:crypto";

import supertest from "supertest";

import { sessionResponseSchema } from "../../src/auth/schemas.js";
import { pullResponseSchema, pushResponseSchema } from "../../src/sync/schemas.js";

export type ApiClient = Awaited<ReturnType<typeof signIn>>;

export function requestSession(url: string, idToken = `test:${randomUUID()}`) {
  return supertest(url).post("/auth/session").send({ provider: "apple", idToken, nonce: "nonce" });
}

/** Creates a client whose `push` and `pull` check each response against the published schemas. */
export async function resumeSession(url: string, sessionToken: string) {
  const agent = supertest.agent(url).auth(sessionToken, { type: "bearer" });

  async function pull(since?: string) {
    const response = await agent.get("/sync/pull").query({ since }).expect(200);
    return pullResponseSchema.parse(response.body);
  }

  async function pullAll(since?: string) {
    const pages = [await pull(since)];
    while (pages.at(-1)!.hasMore) pages.push(await pull(pages.at(-1)!.nextSince));
    return {
      pages,
      tasks: pages.flatMap((page) => page.tasks),
      purgedIds: pages.flatMap((page) => page.purgedIds),
      nextSince: pages.at(-1)!.nextSince,
    };
  }

  const { epoch } = await pull();
  const requestPush = (tasks: unknown[]) => agent.post("/sync/push").send({ epoch, tasks });

  async function push(tasks: unknown[]) {
    return pushResponseSchema.parse((await requestPush(tasks).expect(200)).body).results;
  }

  return { sessionToken, epoch, agent, pull, pullAll, requestPush, push };
}

/** Signs in to the account of `subject`, by default a new one. */
export async function signIn(url: string, subject: string = randomUUID()) {
  const response = await requestSession(url, `test:${subject}`).expect(200);
  const { sessionToken, accountId } = sessionResponseSchema.parse(response.body);
  return { ...(await resumeSession(url, sessionToken)), subject, accountId };
}
