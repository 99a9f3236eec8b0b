import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs an executable of node_modules/.bin and returns its stdout. A failure's message includes all its output. */
export function runTool(name: string, args: string[], workingDirectory = '.'): string {
  const { error, status, stdout, stderr } = spawnSync(resolve('node_modules/.bin', name), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${name} ${args[0]} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}
