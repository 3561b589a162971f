import '@expo/metro-runtime';

import { createDeviceServices } from '../../device/services';
import { registerDevApp } from '../registerDevApp';

const standInUrl = process.env.EXPO_PUBLIC_STAND_IN_URL;
if (!standInUrl) throw new Error('EXPO_PUBLIC_STAND_IN_URL is not set; start with `npm run dev`');

registerDevApp(standInUrl, createDeviceServices);
