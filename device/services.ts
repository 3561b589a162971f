import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';

import type { Endpoints, IdentityProvider, Services } from '../core/services';
import { DeviceStorage } from '../core/storage';
import { NativeDateTimePicker } from './DateTimePicker';
import { deviceLocation } from './location';
import { devicePhotoPicker } from './photoPicker';
import { NativePinMap } from './PinMap';
import { secureTokenStore } from './tokenStore';

/** The phone's services. The entry point chooses the addresses and who issues ID tokens. */
export function createDeviceServices(endpoints: Endpoints, identity: IdentityProvider): Services {
  return {
    endpoints,
    identity,
    http: createAxios(),
    storage: new DeviceStorage(AsyncStorage),
    tokenStore: secureTokenStore,
    location: deviceLocation,
    photoPicker: devicePhotoPicker,
    DateTimePicker: NativeDateTimePicker,
    PinMap: NativePinMap,
  };
}
