import type { Command } from '../command.ts';

export const rentalsCommands: Command[] = [];
