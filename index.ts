import { createDeviceServices } from "@/platform/create-device-services";
import { registerApp } from "@/register-app";

registerApp(createDeviceServices());
