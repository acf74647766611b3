// Usage: tsx scripts/serve-preview.ts PORT
import { startPreviewServer } from "./preview-server";

startPreviewServer(Number(process.argv[2]));
