import { randomUUID } from "node:crypto";

import { expect, type Page, type Request } from "@playwright/test";

import { captureText, openApp, pressButton, test } from "./support/app";
import { chooseFile } from "./support/choose-file";
import { chooseFiles, LETTER_PHOTO, openScanTab } from "./support/scan";
import { openSpeakTab, recordUntil } from "./support/voice";
import openApiDocument from "../../server/openapi.json";

const { SessionRequest, PushRequest, SyncTask } = openApiDocument.components.schemas;

// Every other header is one that the browser adds.
const APP_HEADER_NAMES = ["accept", "authorization", "content-type"];
const BROWSER_HEADER_NAME = /^(accept-language|origin|referer|user-agent|sec-)/;

// Calendar events, the subscription, the allowance and images stay on the device.
const PRIVATE_TEXTS = ["Design review", "planner.pro", "voiceSaved", "base64", "blob:", ".jpg"];

const getSortedKeys = (value: object) => Object.keys(value).sort();
const getRoute = (request: Request) => `${request.method()} ${new URL(request.url()).pathname}`;
const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

async function downloadFile(page: Page, buttonName: RegExp): Promise<string> {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return (await download).path();
}

const FLOWS: Record<string, (page: Page) => Promise<void>> = {
  "turn on sync": async (page) => {
    await pressButton(page, "Continue with a test account");
    await pressButton(page, "Account A");
    await expect(page.getByText(/^Last synced/)).toBeVisible();
    await pressButton(page, "Back");
  },
  "type a task and find time beside the calendar": async (page) => {
    await expect(page.getByText("Design review")).toBeAttached();
    await captureText(page, "Call plumber 45 min");
    await pressButton(page, "Save & Find Time");
    await page
      .getByRole("button", { name: /^\d\d:\d\d–/ })
      .first()
      .click();
  },
  "speak a task and buy Pro": async (page) => {
    await openSpeakTab(page);
    await recordUntil(page, "car service tomorrow");
    for (const name of ["Continue", "Save", "Buy", "Save"]) await pressButton(page, name);
  },
  "scan, export and extract a letter": async (page) => {
    await openScanTab(page);
    await chooseFiles(page, [LETTER_PHOTO]);
    await pressButton(page, "Export");
    await downloadFile(page, /^PDF/);
    await pressButton(page, "Extract text");
    await page.getByRole("button", { name: /^Save \d/ }).click({ timeout: 120_000 });
  },
  "export a backup and import a file": async (page) => {
    await openTab(page, "Settings");
    const backupPath = await downloadFile(page, /^Export a backup/);
    await pressButton(page, /^Import/);
    await chooseFile(page, backupPath);
    await chooseFile(page, "test/fixtures/import/ticktick.csv");
    await pressButton(page, "Import 4 tasks");
    await pressButton(page, "View tasks");
    await expect(page.getByRole("button", { name: /^Pay the café bill/ })).not.toHaveAccessibleName(
      /Waiting to sync/,
    );
  },
};

function expectProtocolRequest(request: Request): void {
  const body = request.postDataJSON();
  const queryNames = [...new URL(request.url()).searchParams.keys()];
  const headerNames = getSortedKeys(request.headers());
  expect(APP_HEADER_NAMES).toEqual(
    expect.arrayContaining(headerNames.filter((name) => !BROWSER_HEADER_NAME.test(name))),
  );
  expect(["since"]).toEqual(expect.arrayContaining(queryNames));

  if (getRoute(request) === "POST /auth/session") {
    expect(getSortedKeys(body)).toEqual(getSortedKeys(SessionRequest.properties));
  } else if (getRoute(request) === "POST /sync/push") {
    expect(getSortedKeys(body)).toEqual(getSortedKeys(PushRequest.properties));
    for (const task of body.tasks) {
      expect(getSortedKeys(task)).toEqual(getSortedKeys(SyncTask.properties));
    }
  } else {
    expect([getRoute(request), body]).toEqual(["GET /sync/pull", null]);
  }
}

test("every flow contacts only the app and the sync server, with the protocol's fields", async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  // The context also reports the requests of workers, such as the text recognizer's.
  const requests: Request[] = [];
  context.on("request", (request) => requests.push(request));
  const socketHosts: string[] = [];
  page.on("websocket", (socket) => socketHosts.push(new URL(socket.url()).host));

  await openApp(page, {
    path: `/sync?accounts=${randomUUID()}`,
    scenario: "calendar,allowance-used,speech-one-task",
  });
  for (const [name, runFlow] of Object.entries(FLOWS)) await test.step(name, () => runFlow(page));

  const appUrl = new URL(baseURL!);
  const getOrigin = (request: Request) => new URL(request.url()).origin;
  const networkRequests = requests.filter((request) => !/^(data|blob):/.test(request.url()));
  const appRequests = networkRequests.filter((request) => getOrigin(request) === appUrl.origin);
  const syncRequests = networkRequests.filter((request) => getOrigin(request) !== appUrl.origin);

  expect(socketHosts.filter((host) => host !== appUrl.host)).toEqual([]);
  expect(appRequests.filter((request) => request.method() !== "GET").map(getRoute)).toEqual([]);
  expect(new Set(syncRequests.map(getOrigin)).size).toBe(1);
  syncRequests.forEach(expectProtocolRequest);

  const sentText = syncRequests.map((request) => request.postData()).join();
  for (const title of ["Call plumber", "car service", "consent form", "café bill"]) {
    expect(sentText).toContain(title);
  }
  for (const text of PRIVATE_TEXTS) expect(sentText).not.toContain(text);
});
