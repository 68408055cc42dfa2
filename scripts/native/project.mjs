import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs an executable from node_modules/.bin offline and returns its standard output. */
export function runTool(toolName, args, workingDirectory = PROJECT_ROOT) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}
