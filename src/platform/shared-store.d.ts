import type { SharedStore } from "@/lib/services/shared-store";

/** Implemented in shared-store.ios.ts and shared-store.android.ts. */
export declare function createSharedStore(): SharedStore;
