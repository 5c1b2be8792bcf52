/**
 * Home shows this year's balance, and late in the year too few weeks remain to book. So from
 * November to New Year the tests, their server and their pages live on 1 October. `E2E_TODAY` names
 * another date. The time of day stays, and the clock keeps running.
 */
const realToday = new Date().toISOString().slice(0, 10);
const lateInYear = realToday.slice(5) >= '11-01' || realToday.slice(5) === '01-01';
const today = process.env.E2E_TODAY ?? (lateInYear ? `${realToday.slice(0, 4)}-10-01` : realToday);
const shift = Date.parse(today) - Date.parse(realToday);

function shiftClock(milliseconds: number) {
  if (milliseconds === 0) return;
  const realNow = Date.now;
  Date.now = () => realNow() + milliseconds;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], subclass),
  });
}

shiftClock(shift);

/** Gives a page the clock of this process. */
export const clockScript = `(${shiftClock})(${shift})`;

/** Gives a Node process the same. */
export const clockOption = `--import=data:text/javascript,${encodeURIComponent(clockScript)}`;
