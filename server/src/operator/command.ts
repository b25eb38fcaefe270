import type { ParseArgsOptionsConfig } from 'node:util';
import type { AdminApi } from './admin-api.ts';

/** Ends the command with this message and exit code 1. */
export class OperatorError extends Error {}

export interface Terminal {
  /** Control characters in users' text are shown as "?". */
  print(text: string): void;
  /** Returns only on a yes, or with --yes. */
  confirm(question: string): Promise<void>;
}

export interface CommandContext extends Terminal {
  api: AdminApi;
  options: Record<string, string | boolean | (string | boolean)[] | undefined>;
}

export interface Command {
  /** The words that choose it, such as 'account show'. */
  name: string;
  /** The names of its arguments, all required. */
  args: string[];
  options?: ParseArgsOptionsConfig;
  summary: string;
  run(context: CommandContext, ...args: string[]): Promise<void>;
}
