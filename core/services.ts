import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { ApiClient } from './api/client';
import type { Point } from './geo';
import type { Notifier } from './notifications/notifier';
import type { PushGateway } from './notifications/pushGateway';
import type { DeviceStorage } from './storage';

export interface Endpoints {
  apiUrl: string;
  /** Open-Meteo's forecast endpoint, path included. */
  forecastUrl: string;
  /** Open-Meteo's air-quality endpoint, path included. */
  airQualityUrl: string;
}

export interface IdentityProvider {
  /** Resolves to a Google ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type LocationFailure = 'permissionDenied' | 'locationOff' | 'noFix';

export type LocationResult = { status: 'found'; point: Point } | { status: LocationFailure };

export interface LocationProvider {
  /** Asks for permission if needed and takes one position. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}

export interface PhotoPicker {
  /** Resolves to the chosen photo as a resized WebP in base64, or to null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}

/** The picker is open while it is mounted. It shows and returns dates in the phone's zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** A still map with a pin at its centre. It fills its parent. */
export interface PinMapProps {
  point: Point;
  accessibilityLabel: string;
}

/** Everything outside the JavaScript runtime. An entry point hands the implementations in. */
export interface Services {
  endpoints: Endpoints;
  http: AxiosInstance;
  storage: DeviceStorage;
  identity: IdentityProvider;
  tokenStore: TokenStore;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  notifier: Notifier;
  createPushGateway: (api: ApiClient) => PushGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PinMap: ComponentType<PinMapProps>;
}
