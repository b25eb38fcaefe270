// Loaded into the server under test, whose rules take the time from `Date` alone.
const RealDate = Date;
let shiftMs = Number(process.env.CLOCK_SHIFT_MS);
const now = () => RealDate.now() + shiftMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length ? args : [now()], newTarget),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});

process.on('message', newShiftMs => {
  shiftMs = Number(newShiftMs);
  process.send('shifted');
});
process.channel?.unref();
