import { screen } from "@testing-library/react-native";

import { press, renderApp } from "../support/render-app";

test("an unknown route explains itself", async () => {
  await renderApp({ url: "/no-such-page" });

  expect(screen.getByText("This page doesn’t exist")).toBeOnTheScreen();
});

test("an unknown route leads back to Today", async () => {
  await renderApp({ url: "/no-such-page" });

  await press("Go to Today");

  expect(screen).toHavePathname("/");
});
