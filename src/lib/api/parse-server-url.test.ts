import { parseServerUrl } from "./parse-server-url";

test("an HTTPS address is accepted", () => {
  const url = "https://sync.example.com/api";

  expect(parseServerUrl(url)).toEqual({ url });
});

test.each([undefined, "", "http://sync.example.com", "sync.example.com", "https://"])(
  "%j leaves sync unavailable",
  (url) => {
    expect(parseServerUrl(url)).toBeNull();
  },
);
