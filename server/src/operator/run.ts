import { parseArgs } from 'node:util';
import { createAdminApi } from './admin-api.ts';
import { OperatorError, type Command } from './command.ts';
import { accountCommands } from './commands/account.ts';
import { coursesCommands } from './commands/courses.ts';
import { rentalsCommands } from './commands/rentals.ts';
import { createTerminal } from './terminal.ts';

const commands = [...accountCommands, ...rentalsCommands, ...coursesCommands];

const usageOf = ({ name, args, options = {} }: Command) =>
  [
    name,
    ...args,
    ...Object.entries(options).map(
      ([option, { type }]) => `[--${option}${type === 'string' ? ' …' : ''}]`,
    ),
  ].join(' ');

const help = () =>
  [
    'Usage: npm run -s operator -- COMMAND [--yes]',
    "Set ADMIN_TOKEN to the server's, and SERVER_URL if it is not on this machine's PORT.",
    '',
    ...commands.map(
      command => `  ${usageOf(command)}\n      ${command.summary}`,
    ),
  ].join('\n');

function parse(command: Command, words: string[]) {
  const usage = `Usage: ${usageOf(command)}`;
  let parsed;
  try {
    parsed = parseArgs({
      args: words,
      allowPositionals: true,
      options: { ...command.options, yes: { type: 'boolean' } },
    });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${usage}`);
  }
  if (parsed.positionals.length !== command.args.length)
    throw new OperatorError(usage);
  return parsed;
}

export async function runOperator(
  words: string[],
  env: NodeJS.ProcessEnv,
): Promise<void> {
  if (words.length === 0 || words[0] === 'help' || words.includes('--help'))
    return console.log(help());
  const command = commands.find(({ name }) =>
    name.split(' ').every((word, i) => words[i] === word),
  );
  if (!command) throw new OperatorError(`No such command.\n${help()}`);

  const { values, positionals } = parse(
    command,
    words.slice(command.name.split(' ').length),
  );
  if (!env.ADMIN_TOKEN)
    throw new OperatorError("Set ADMIN_TOKEN to the server's.");
  const api = createAdminApi(
    env.SERVER_URL || `http://127.0.0.1:${env.PORT || 4000}`,
    env.ADMIN_TOKEN,
  );
  await command.run(
    { api, options: values, ...createTerminal(values.yes === true) },
    ...positionals,
  );
}
