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

describe("a render error", () => {
  const services = {
    StyledTextInput: () => {
      throw new Error("StyledTextInput failed");
    },
  };

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("gets a finished screen", async () => {
    await renderApp({ services });

    await press("Capture a task");

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("can be left with Try again", async () => {
    await renderApp({ services });
    await press("Capture a task");

    await press("Try again");

    expect(screen.getByLabelText("Capture a task")).toBeOnTheScreen();
  });
});
