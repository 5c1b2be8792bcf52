function shiftClock(milliseconds: number) {
  if (milliseconds === 0) return;
  const earlierNow = Date.now;
  Date.now = () => earlierNow() + milliseconds;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], subclass),
  });
}

const realToday = new Date().toISOString().slice(0, 10);
const shiftTo = (date: string) => Date.parse(date) - Date.parse(realToday);

// Home shows this year's balance, and late in the year too few weeks remain to book. So from
// November to New Year's Day the tests live on 1 October. E2E_TODAY names another date.
const lateInYear = /-(11-..|12-..|01-01)$/.test(realToday);
const today = process.env.E2E_TODAY ?? (lateInYear ? `${realToday.slice(0, 4)}-10-01` : realToday);
shiftClock(shiftTo(today));

/** Moves a page's clock to a date. The time of day stays, and the clock keeps running. */
export const clockScript = (date = today) => `(${shiftClock})(${shiftTo(date)})`;

/** The environment that does the same for a server. */
export const clockSettings = (date = today) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(clockScript(date))}`,
});
