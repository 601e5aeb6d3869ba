import { registerApp } from '@/lib/registerApp';
import { deviceServices } from '@/lib/services/deviceServices';

registerApp(deviceServices);
