import { isKnownZone } from '@employee-leave/core/zoned-time';

import { namesOfZone } from './zone-names';

interface Clock {
  /** A zone that this device can read times in. */
  zone: string;
  /** Follows each time that is shown. It is empty on the organisation's own clock. */
  suffix: string;
}

const clocks = new Map<string, Clock>();

/**
 * The organisation's clock, under whichever of its names this device knows, or else UTC.
 * Core's zoned-time functions throw for an unknown zone, so the app gives them only this one.
 */
export function clockFor(timeZone: string): Clock {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const zone = [timeZone, ...namesOfZone(timeZone)].find(isKnownZone);
    clock = zone ? { zone, suffix: '' } : { zone: 'UTC', suffix: ' UTC' };
    clocks.set(timeZone, clock);
  }
  return clock;
}
