import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Google's iOS URL scheme is the client id with its dot-separated parts reversed. */
function getGoogleSignInPlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['react-native-nitro-google-signin', { iosUrlScheme }]];
}

/** Adds the settings that differ between operators to `app.json`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ...getGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
  };
}
