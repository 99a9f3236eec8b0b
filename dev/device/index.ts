import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { devicePlatformViews } from '@/lib/device/platformViews';
import { registerApp } from '@/lib/runtime/registerApp';

registerApp(createDeviceServices(), devicePlatformViews);
