import type { Command } from '../command.ts';

export const coursesCommands: Command[] = [];
