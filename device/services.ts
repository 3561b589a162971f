import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';
import { File } from 'expo-file-system';

import { pollInBackground } from '../core/notifications/polling';
import { createOutboxGateway } from '../core/notifications/pushGateway';
import type { Endpoints, IdentityProvider, Services } from '../core/services';
import { DeviceStorage } from '../core/storage';
import { phoneLanguage } from '../state/language';
import { NativeDateTimePicker } from './DateTimePicker';
import { deviceLocation } from './location';
import { deviceNotifier, registerNotificationHandlers } from './notifier';
import { createPhotoPicker } from './photoPicker';
import { NativePinMap } from './PinMap';
import { secureTokenStore } from './tokenStore';

/** The phone's services. The entry point chooses the addresses and who issues ID tokens. */
export function createDeviceServices(endpoints: Endpoints, identity: IdentityProvider): Services {
  const services: Services = {
    endpoints,
    identity,
    http: createAxios(),
    storage: new DeviceStorage(AsyncStorage),
    tokenStore: secureTokenStore,
    location: deviceLocation,
    photoPicker: createPhotoPicker((uri) => new File(uri).delete()),
    notifier: deviceNotifier,
    createPushGateway: createOutboxGateway,
    DateTimePicker: NativeDateTimePicker,
    PinMap: NativePinMap,
  };
  registerNotificationHandlers(() => pollInBackground(services, phoneLanguage));
  return services;
}
