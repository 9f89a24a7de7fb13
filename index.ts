import { createDeviceServices } from '@/src/platform/deviceServices';
import { registerApp } from '@/src/registerApp';

registerApp(createDeviceServices());
