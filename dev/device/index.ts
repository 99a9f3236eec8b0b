import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { devicePlatformViews } from '@/lib/device/platformViews';
import { registerApp } from '@/lib/runtime/registerApp';

import { createSandboxEntitlements } from './entitlements';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, entitlements: createSandboxEntitlements(deviceServices.clock) };

registerApp(services, devicePlatformViews);
