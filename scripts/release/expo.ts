import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI with placeholder release settings, and without the local `.env`. */
export function runExpo(expoArguments: string[], projectDirectory = ROOT_DIRECTORY): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
