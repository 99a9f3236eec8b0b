import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { devicePlatformViews } from '@/lib/device/platformViews';
import { registerHeadlessTask } from '@/lib/device/registerHeadlessTask';
import { registerApp } from '@/lib/runtime/registerApp';

const services = createDeviceServices();
registerHeadlessTask(services);
registerApp(services, devicePlatformViews);
