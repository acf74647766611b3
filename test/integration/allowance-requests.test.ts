import { PRODUCT_IDS } from "@/domain/billing/plans";
import { purchasePlan } from "@/lib/billing/subscription";
import { saveCapture } from "@/lib/capture/save-capture";

import { syncDevices, SyncFixture } from "./sync/sync-devices";

async function syncSubscriberCaptures() {
  const fixture = new SyncFixture();
  const device = await fixture.loadDevice();
  await purchasePlan(device, PRODUCT_IDS.annual);
  for (const source of ["voice", "scan", "assistant"] as const) {
    const drafts = [{ id: device.services.createId(), title: "Buy stamps" }];
    await saveCapture(device, { source, drafts });
  }
  await syncDevices(device);
  return { fixture, device };
}

test("no request carries the allowance or the entitlement", async () => {
  const { fixture, device } = await syncSubscriberCaptures();
  const requestText = JSON.stringify(fixture.server.requests);
  const privateTexts = [
    ...Object.keys(device.allowance.getSnapshot()),
    ...Object.keys(device.entitlement.getSnapshot()),
    device.installation.installId,
    PRODUCT_IDS.annual,
  ];
  expect(requestText).toContain("Buy stamps");
  expect(privateTexts.filter((text) => requestText.includes(text))).toEqual([]);
});

test("captures that arrive by sync use none of the second device's allowance", async () => {
  const { fixture } = await syncSubscriberCaptures();
  const secondDevice = await fixture.loadDevice();
  await syncDevices(secondDevice);
  expect(secondDevice.tasks.getSnapshot()).toHaveLength(3);
  expect(secondDevice.allowance.getSnapshot()).toEqual({ scanSaved: 0, voiceSaved: 0 });
});
