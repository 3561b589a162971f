import '@expo/metro-runtime';

import { registerDevApp } from '../registerDevApp';
import { createPreviewServices } from './services';

registerDevApp(process.env.EXPO_PUBLIC_STAND_IN_URL ?? location.origin, createPreviewServices);
