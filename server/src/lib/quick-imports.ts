import { registerHooks, type ResolveFnOutput } from 'node:module';

const PACKAGES = '(drizzle-orm|date-fns)';
const BY_NAME = new RegExp(`^${PACKAGES}(/|$)`);
const OWN_FILE = new RegExp(`/node_modules/${PACKAGES}/.*\\.js$`);

/**
 * Node parses a package's `exports` anew for each import of one of its files, and these two have
 * hundreds of both: half of a start. Call this before importing them.
 */
export function shortenImports() {
  const known = new Map<string, ResolveFnOutput>();
  return registerHooks({
    resolve(specifier, context, resolve) {
      const { parentURL = '', conditions } = context;
      if (specifier.startsWith('.') && OWN_FILE.test(parentURL)) {
        const url = new URL(specifier, parentURL).href;
        return { url, format: 'module', shortCircuit: true };
      }
      if (!BY_NAME.test(specifier) || !conditions.includes('import'))
        return resolve(specifier, context);
      const found = known.get(specifier) ?? resolve(specifier, context);
      known.set(specifier, found);
      return { ...found, shortCircuit: true };
    },
  });
}
