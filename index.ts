import { createDeviceServices } from "@/platform/create-device-services";
import { registerHeadlessHandlers } from "@/platform/headless-handlers";
import { registerApp } from "@/register-app";

const getRuntime = registerApp(createDeviceServices());
registerHeadlessHandlers(getRuntime);
