import { execFileSync } from 'node:child_process';

export function runExpo(command: string[], project: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    cwd: project,
    stdio: 'inherit',
  });
}
