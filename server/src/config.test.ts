import { expect, test } from "vitest";

import { serverConfigSchema } from "./config.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgresql://localhost/fernday",
  APPLE_CLIENT_IDS: "first, second",
  TRUST_PROXY_HOPS: "1",
};

test("client ids are split at commas", () => {
  expect(serverConfigSchema.parse(ENVIRONMENT).APPLE_CLIENT_IDS).toEqual(["first", "second"]);
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/fernday"],
  ["APPLE_CLIENT_IDS", ""],
  ["TRUST_PROXY_HOPS", undefined],
  ["TRUST_PROXY_HOPS", ""],
  ["PORT", "70000"],
  ["DATABASE_POOL_SIZE", "0"],
])("%s set to %j is refused by name", (name, value) => {
  expect(serverConfigSchema.safeParse({ ...ENVIRONMENT, [name]: value }).error?.message).toContain(
    name,
  );
});
