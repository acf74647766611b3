import { getFileType } from "./file-type";

test.each([
  ["JPEG", "\xff\xd8\xff\xe1", "opaqueImage"],
  ["HEIC", "\0\0\0\x18ftypheic", "opaqueImage"],
  ["PNG", "\x89PNG\r\n", "transparentImage"],
  ["WebP", "RIFF\n\0\0\0WEBPVP8", "transparentImage"],
  ["PDF", "%PDF-1.7", "pdf"],
  ["PDF after a byte order mark", "\xef\xbb\xbf\r\n%PDF-1.4", "pdf"],
  ["MP4 video", "\0\0\0\x18ftypmp42", null],
  ["Word document", "PK\x03\x04", null],
  ["text that starts like a bitmap", "BMW service on Friday", null],
])("the header of a %s gives its type", (_name, header, expectedType) => {
  expect(getFileType(Buffer.from(header, "latin1"))).toBe(expectedType);
});
