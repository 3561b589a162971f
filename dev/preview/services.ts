import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';

import { createOutboxGateway } from '../../core/notifications/pushGateway';
import type { Endpoints, IdentityProvider, Services } from '../../core/services';
import { DeviceStorage } from '../../core/storage';
import { createPhotoPicker } from '../../device/photoPicker';
import { BrowserDateTimePicker } from './DateTimePicker';
import { browserLocation } from './location';
import { createBrowserNotifier } from './notifier';
import { BrowserPinMap } from './PinMap';
import { browserTokenStore } from './tokenStore';

/** Services for the browser preview, with stand-ins for the modules that only a phone has. */
export function createPreviewServices(endpoints: Endpoints, identity: IdentityProvider): Services {
  return {
    endpoints,
    identity,
    http: createAxios(),
    storage: new DeviceStorage(AsyncStorage),
    tokenStore: browserTokenStore,
    location: browserLocation,
    // Both of its modules have a browser implementation, so it needs no stand-in.
    photoPicker: createPhotoPicker((uri) => URL.revokeObjectURL(uri)),
    notifier: createBrowserNotifier(),
    createPushGateway: createOutboxGateway,
    DateTimePicker: BrowserDateTimePicker,
    PinMap: BrowserPinMap,
  };
}
