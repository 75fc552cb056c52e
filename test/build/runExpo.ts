import { execFileSync } from 'node:child_process';

export const HTTPS_ORIGINS = {
  API_ORIGIN: 'https://api.test',
  LINK_ORIGIN: 'https://tapalong.test',
};

/** Returns the script's output, or throws an error that includes its error output. */
export function runNodeScript(scriptPath, scriptArguments, variables = HTTPS_ORIGINS) {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(commandArguments, variables) {
  return runNodeScript('node_modules/expo/bin/cli', commandArguments, variables);
}

export function runAutolinking(command, platform) {
  const scriptArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript('node_modules/expo/bin/autolinking', scriptArguments));
}

/** Returns the manifest, Info.plist and entitlements that prebuild would write. */
export function introspectConfig(variables) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], variables));
  const { android, ios } = config._internal.modResults;
  return { ...ios, manifest: android.manifest.manifest };
}
