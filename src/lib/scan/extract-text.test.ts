import { extractText } from "./extract-text";
import { createPage } from "./scan-page";
import { createFakeServices } from "../../../test/support/create-fake-services";

async function setUp() {
  const services = createFakeServices();
  const job = { services, signal: new AbortController().signal };
  const page = await createPage(services, Uint8Array.of(1), "jpeg");
  const extract = (locale = "en-GB") =>
    extractText(job, [page, page, page], { locale, onProgress: () => undefined });
  return { ...services.scan, extract };
}

test("a blank page among others is skipped", async () => {
  const { textRecognizer, extract } = await setUp();
  textRecognizer.text = "Pay the bill";
  jest.spyOn(textRecognizer, "recognizeText").mockResolvedValueOnce({ status: "empty" });

  expect(await extract()).toBe("Pay the bill\n\nPay the bill");
});

test.each([
  ["de-AT", "de"],
  ["es-MX", "es"],
  ["it-IT", "en"],
])("the locale %s is read with the language data %s", async (locale, expectedLanguage) => {
  const { textRecognizer, extract } = await setUp();

  await extract(locale);

  expect(textRecognizer.languages[0]).toBe(expectedLanguage);
});

test("a device without the language is reported as such", async () => {
  const { textRecognizer, extract } = await setUp();
  textRecognizer.isSupported = false;

  await expect(extract()).rejects.toMatchObject({ code: "recognitionUnsupported" });
});

test("the image made for the recognizer is deleted even when recognition fails", async () => {
  const { files, textRecognizer, extract } = await setUp();
  const expectedUris = [...files.entries.keys()];
  jest.spyOn(textRecognizer, "recognizeText").mockRejectedValue(new Error("out of memory"));

  await expect(extract()).rejects.toThrow("out of memory");
  expect([...files.entries.keys()]).toEqual(expectedUris);
});
