import { execFile } from 'node:child_process';
import { CLI } from './serverProcess';

export interface CommandResult {
  status: number;
  stdout: string;
  stderr: string;
}

/** Runs the built `finance-habit` to its end. */
export function runCommand(
  env: NodeJS.ProcessEnv,
  ...args: string[]
): Promise<CommandResult> {
  return new Promise((resolve) => {
    const options = { env, maxBuffer: Infinity };
    execFile(
      process.execPath,
      [CLI, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ status: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}
