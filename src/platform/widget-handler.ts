import type { Runtime } from "@/lib/runtime/runtime";

/** The iOS widget queues commands instead of calling a handler. See widget-handler.android.ts. */
export function registerWidgetHandler(_getRuntime: () => Promise<Runtime>): void {}
