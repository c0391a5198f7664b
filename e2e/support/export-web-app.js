import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dev/mobile/dist', import.meta.url));

/** Builds the app's browser preview, which every test loads. */
export default function exportWebApp() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', WEB_APP_DIRECTORY],
    {
      cwd: new URL('../../dev/mobile', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}
