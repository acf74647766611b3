// The entry of the browser preview: a fake for every service that only a phone has.
import { createPreviewServices } from "./preview/create-preview-services";
import { installPhoneBehavior } from "./preview/install-phone-behavior";
import { loadCanvasKit } from "./preview/scan/load-canvas-kit";
import { registerDevApp } from "./register-dev-app";

const scenarioNames = new URLSearchParams(location.search).get("scenario")?.split(",") ?? [];

installPhoneBehavior();
void loadCanvasKit().then(() => registerDevApp(createPreviewServices(), scenarioNames));
