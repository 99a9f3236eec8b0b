import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { devicePlatformViews } from '@/lib/device/platformViews';
import { registerHeadlessTask } from '@/lib/device/registerHeadlessTask';
import { registerApp } from '@/lib/runtime/registerApp';
import { registerAndroidWidgets } from '@/widgets/androidWidgets';

import { createSandboxEntitlements } from './entitlements';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, entitlements: createSandboxEntitlements(deviceServices.clock) };

registerHeadlessTask(services);
registerAndroidWidgets(services);
registerApp(services, devicePlatformViews);
