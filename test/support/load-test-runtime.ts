import type { Task } from "@/domain/task/task";
import { loadRuntime, type Runtime } from "@/lib/runtime/runtime";
import type { Settings } from "@/lib/settings/settings";

import { createFakeServices, type FakeServices } from "./create-fake-services";

export type TestRuntimeOptions = {
  /** Pass the services of an earlier runtime to simulate a restart. */
  services?: Partial<FakeServices>;
  tasks?: Task[];
  settings?: Partial<Settings>;
};

export type TestRuntime = Runtime & { services: FakeServices };

export async function loadTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const services = { ...createFakeServices(), ...options.services };
  const runtime = await loadRuntime(services);
  await runtime.tasks.write(() => ({ tasks: options.tasks }));
  await runtime.settings.update((settings) => ({ ...settings, ...options.settings }));
  return { ...runtime, services };
}
