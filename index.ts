import { createDeviceServices } from './device/services';
import { readEndpoints } from './device/endpoints';
import { createGoogleIdentity } from './device/googleIdentity';
import { registerApp } from './registerApp';

registerApp(createDeviceServices(readEndpoints(), createGoogleIdentity()));
