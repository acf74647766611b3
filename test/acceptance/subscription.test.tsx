import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { PRODUCT_IDS } from "@/domain/billing/plans";

import { FakeBillingService } from "../../dev/FakeBillingService";
import { advanceTime, changeAppState, enterText, press, renderApp } from "../support/render-app";
import { captureSpeech, createStorageWithCounts } from "../support/voice-capture";

const EDITED_TITLE = "Buy first-class stamps";
const SUCCESS_TIMEOUT_MS = 2000;
const DAY_MS = 86_400_000;

type StoreSwitches = ConstructorParameters<typeof FakeBillingService>[0];

async function renderWithStore(url: string, switches: StoreSwitches = {}) {
  const storage = createStorageWithCounts({ scanSaved: 1, voiceSaved: 3 });
  const billing = new FakeBillingService(switches);
  return { billing, runtime: await renderApp({ url, services: { storage, billing } }) };
}

async function openPaywallFromReview() {
  const { runtime, billing } = await renderWithStore("/");
  await captureSpeech(runtime, "Buy stamps");
  await enterText("Title", EDITED_TITLE);
  await press("Save");
  return { runtime, billing };
}

describe("the Paywall", () => {
  test("buying the chosen plan returns to Review, where the edited task is saved", async () => {
    const { runtime, billing } = await openPaywallFromReview();
    await press(/^Monthly, £2.99 \/ month/);
    await press("Buy");
    expect(screen.getByText("You have Fernday Pro")).toBeOnTheScreen();
    await advanceTime(SUCCESS_TIMEOUT_MS);
    await press("Save");
    expect(billing.ownedProductId).toBe(PRODUCT_IDS.monthly);
    expect(runtime.tasks.getSnapshot()).toMatchObject([{ title: EDITED_TITLE, source: "voice" }]);
  });

  test.each<[string, (billing: FakeBillingService) => Promise<void>]>([
    ["closing", () => press("Close")],
    ["the back gesture", () => act(async () => router.back())],
    ["buying and Continue", () => press("Buy").then(() => press("Continue"))],
    [
      "restoring",
      async (billing) => {
        billing.ownedProductId = PRODUCT_IDS.annual;
        await press("Restore purchases");
      },
    ],
    [
      "closing while the store is slow",
      async (billing) => {
        billing.delayMs = 1000;
        await press("Buy");
        await press("Close");
      },
    ],
  ])("%s returns to Review with the edits", async (_name, leavePaywall) => {
    const { billing } = await openPaywallFromReview();
    await leavePaywall(billing);
    await advanceTime(SUCCESS_TIMEOUT_MS);
    await advanceTime(SUCCESS_TIMEOUT_MS);
    expect(screen).toHavePathname("/review");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(EDITED_TITLE);
  });

  test("a slow store shows progress, then its prices", async () => {
    await renderWithStore("/paywall", { delayMs: 1000 });
    expect(screen.getByLabelText("Loading prices…")).toBeDisabled();
    await advanceTime(1000);
    expect(screen.getByLabelText("Annual, £19.99 / year, £1.67 a month")).toBeChecked();
  });

  test("an unavailable store disables Buy until a retry succeeds", async () => {
    const { billing } = await renderWithStore("/paywall", { isUnavailable: true });
    expect(screen.getByText("The store is unavailable")).toBeOnTheScreen();
    expect(screen.getByLabelText("Buy")).toBeDisabled();
    billing.isUnavailable = false;
    await press("Try again");
    expect(screen.getByLabelText("Buy")).toBeEnabled();
  });

  test("a cancelled purchase says so and can be repeated", async () => {
    await renderWithStore("/paywall", { nextError: "cancelled" });
    await press("Buy");
    expect(screen.getByText("You haven’t been charged.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Buy")).toBeEnabled();
  });

  test("a pending purchase becomes Pro when it is approved", async () => {
    const { billing } = await renderWithStore("/paywall", { nextError: "pending" });
    await press("Buy");
    expect(screen.getByText("Your purchase is pending")).toBeOnTheScreen();
    billing.ownedProductId = PRODUCT_IDS.annual;
    await advanceTime(5000);
    expect(screen.getByText("You have Fernday Pro")).toBeOnTheScreen();
  });

  test("restoring without a subscription says so", async () => {
    await renderWithStore("/paywall");
    await press("Restore purchases");
    expect(screen.getByText("No subscription to restore")).toBeOnTheScreen();
  });

  test("the renewal terms link to the store's terms and to Privacy", async () => {
    const { runtime } = await renderWithStore("/paywall");
    expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
    await press("Terms of use");
    await press("Privacy");
    expect(runtime.services.openedTargets).toEqual([expect.stringMatching(/^https:/)]);
    expect(screen.getByText("What the sync server holds")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("the free plan shows both counters", async () => {
    await renderWithStore("/settings");
    expect(screen.getByText("Scans · 2 of 3 left")).toBeOnTheScreen();
    expect(screen.getByText("Voice · 0 of 3 left")).toBeOnTheScreen();
  });

  test("Restore purchases shows the restored plan", async () => {
    const { billing } = await renderWithStore("/settings");
    billing.ownedProductId = PRODUCT_IDS.annual;
    await press("Restore purchases");
    expect(screen.getByText(/Paid until 10 Feb 2028/)).toBeOnTheScreen();
  });

  test("Manage subscription opens the store's page", async () => {
    const { runtime, billing } = await renderWithStore("/settings");
    await press("Manage subscription");
    expect(runtime.services.openedTargets).toEqual([billing.manageUrl()]);
  });

  test("a refund shows on the next foreground", async () => {
    const { billing } = await renderWithStore("/settings", { ownedProductId: PRODUCT_IDS.annual });
    expect(screen.getByText("Fernday Pro")).toBeOnTheScreen();
    billing.ownedProductId = null;
    await changeAppState("active");
    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });

  test.each([
    [13, "Fernday Pro"],
    [15, "Free plan"],
  ])("offline, %i days after the paid period, the plan is %s", async (dayCount, expectedPlan) => {
    const switches = { ownedProductId: PRODUCT_IDS.monthly };
    const { billing, runtime } = await renderWithStore("/settings", switches);
    billing.isUnavailable = true;
    jest.setSystemTime(
      Date.parse(runtime.entitlement.getSnapshot().expiresAt!) + dayCount * DAY_MS,
    );
    await changeAppState("active");
    expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
  });
});
