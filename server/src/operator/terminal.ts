import { createInterface } from 'node:readline';
import { OperatorError, type Terminal } from './command.ts';

/** A nickname or a report must not move the cursor or turn the line around. */
export const printable = (text: string) =>
  text.replace(/(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu, '?');

export const createTerminal = (alwaysYes: boolean): Terminal => ({
  print: text => console.log(printable(text)),
  async confirm(question) {
    if (alwaysYes) return;
    process.stdout.write(`${printable(question)} [y/N] `);
    const lines = createInterface({ input: process.stdin });
    const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
    lines.close();
    if (!/^y(es)?$/i.test(answer.trim()))
      throw new OperatorError('Nothing was changed. In a script, add --yes.');
  },
});
