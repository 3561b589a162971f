import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * For builds that never use Google sign-in on iOS. The plugin requires a client id, and it cannot
 * be left out, because it also adds the Podfile entries that its iOS module needs to compile.
 */
const UNSET_IOS_CLIENT_ID = 'unset.apps.googleusercontent.com';

/** Adds the settings that differ between operators to `app.json`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || UNSET_IOS_CLIENT_ID;
  // Google's iOS URL scheme is the client id with its dot-separated parts reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-nitro-google-signin', { iosUrlScheme }]],
  };
}
