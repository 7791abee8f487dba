/** Runs the Expo CLI without telemetry, requests to Expo's servers, or a generated tsconfig.json. */
export function getExpoCommand(projectDirectory: string, args: string[]) {
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
  };
  return [process.execPath, [require.resolve('expo/bin/cli'), ...args], { cwd: projectDirectory, env }] as const;
}
