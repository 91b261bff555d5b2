import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Starts Expo's command line with its telemetry and its calls to Expo's servers turned off. */
export function startExpo(
  args: string[],
  { env, ...options }: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: string[], cwd?: string): Promise<void> {
  const [status] = await once(startExpo(args, { cwd }), 'exit');
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}

/** Builds the project into its own dist/ folder. */
export function exportForBrowser(project: string): Promise<void> {
  return runExpo(['export', '--platform', 'web', project]);
}
