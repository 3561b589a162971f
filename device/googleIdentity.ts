import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import type { IdentityProvider } from '../core/services';

export function createGoogleIdentity(): IdentityProvider {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!webClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set');
  GoogleOneTapSignIn.configure({
    webClientId,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });

  return {
    async requestIdToken() {
      await GoogleOneTapSignIn.checkPlayServices();
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (isSuccessResponse(response)) return response.data.idToken;
      throw new Error(`Google sign-in ended with response type ${response.type}`);
    },
    signOut: () => GoogleOneTapSignIn.signOut(),
  };
}
