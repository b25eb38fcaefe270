#!/usr/bin/env node
// Plain JavaScript, so that an older Node gets as far as the message.
if (parseInt(process.versions.node, 10) < 24) {
  console.error(
    `running-route-crew needs Node 24 or later, and this is ${process.version}.`,
  );
  process.exit(1);
}

await import(new URL('../server/dist/lib/command.js', import.meta.url).href);
