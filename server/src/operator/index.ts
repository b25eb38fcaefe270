import { OperatorError } from './command.ts';
import { runOperator } from './run.ts';
import { printable } from './terminal.ts';

try {
  await runOperator(process.argv.slice(2), process.env);
} catch (error) {
  console.error(
    error instanceof OperatorError ? printable(error.message) : error,
  );
  process.exitCode = 1;
}
