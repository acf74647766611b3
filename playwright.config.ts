import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/e2e/support/find-chromium";
import { getTestDatabaseUrl } from "./test/support/test-database-url";

const PREVIEW_PORT = 4011;
const SYNC_PORT = 4012;
const SYNC_URL = `http://127.0.0.1:${SYNC_PORT}`;

const SYNC_SERVER = {
  command: "npm run dev --prefix server",
  url: `${SYNC_URL}/health`,
  env: {
    HOST: "127.0.0.1",
    PORT: String(SYNC_PORT),
    LOG_LEVEL: "warn",
    DATABASE_URL: getTestDatabaseUrl("fernday_e2e"),
  },
};

const PREVIEW_SERVER = {
  command: `tsx scripts/serve-preview.ts ${PREVIEW_PORT}`,
  port: PREVIEW_PORT,
  timeout: 900_000,
  env: { EXPO_PUBLIC_SYNC_URL: SYNC_URL },
};

// PREVIEW_URL points the tests at a running `npm run dev`, which saves the export.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? "test-results",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), env: { ...process.env, LANGUAGE: "en_GB" } },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screens", testDir: "test/screens", use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl ? [] : [SYNC_SERVER, PREVIEW_SERVER],
});
