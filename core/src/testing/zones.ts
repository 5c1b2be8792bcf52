import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

// Minutes behind UTC in January. Santiago's clocks skip midnight, and Lord Howe's move half an hour.
const zones = {
  UTC: 0,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
  'Europe/Berlin': -60,
  'America/Santiago': 180,
  'Australia/Lord_Howe': -660,
};

/** Repeats tests with this process in zones far east, far west and with awkward clock changes. */
export function inEveryZone(defineTests: () => void): void {
  describe.each(Object.entries(zones))('on a device in %s', (zone, offset) => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone);
      expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(offset);
    });
    afterAll(() => void vi.unstubAllEnvs());
    defineTests();
  });
}
