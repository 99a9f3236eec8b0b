import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { devicePlatformViews } from '@/lib/device/platformViews';
import { registerHeadlessTask } from '@/lib/device/registerHeadlessTask';
import { registerApp } from '@/lib/runtime/registerApp';
import { registerAndroidWidgets } from '@/widgets/androidWidgets';

const services = createDeviceServices();
registerHeadlessTask(services);
registerAndroidWidgets(services);
registerApp(services, devicePlatformViews);
