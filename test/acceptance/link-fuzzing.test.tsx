import { act, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";
import fc from "fast-check";

import { buildTask } from "../support/build-task";
import { advanceTime, renderApp } from "../support/render-app";

// The links of the assistant and the widgets are fuzzed in assistant.test.tsx.
const PATHS = ["/", "/task", "/paywall", "/review"];

// These go into the link as they are, so it may hold malformed percent-encoding.
const rawText = fc.oneof(
  fc.constantFrom("%", "%E0%A4%A", "%00", "%ED%A0%80", "__proto__", "[id]", "(tabs)", "scan"),
  fc.string({ unit: "grapheme", minLength: 1 }).map(encodeURIComponent),
  fc.constant("9".repeat(5000)),
);
const parameterName = fc.constantFrom("reason", "screen", "params", "initial", "__proto__");
const query = fc
  .array(fc.tuple(parameterName, rawText), { minLength: 1, maxLength: 3 })
  .map((parameters) => parameters.map((parameter) => parameter.join("=")).join("&"));

test.each(PATHS)("arbitrary links to %s neither crash the app nor write", async (path) => {
  const { services } = await renderApp({ tasks: [buildTask()] });
  await advanceTime(1000);
  const getTaskWrites = () => services.storage.writtenKeys.filter((key) => key.startsWith("task:"));
  const expectedWrites = getTaskWrites();
  const link = fc
    .tuple(path === "/task" ? rawText.map((id) => `/${id}`) : fc.constant(""), query)
    .map(([segment, parameters]) => `${path}${segment}?${parameters}`);

  for (const url of fc.sample(link, { seed: PATHS.indexOf(path), numRuns: 8 })) {
    act(() => router.navigate(url as Href));
    await advanceTime();
    expect({ url, failure: screen.queryByText("Something went wrong") }).toEqual({
      url,
      failure: null,
    });
    act(() => router.dismissTo("/"));
  }

  expect(getTaskWrites()).toEqual(expectedWrites);
});
