/** Each with its `getTimezoneOffset()` in January. Santiago's clocks skip midnight itself. */
const ZONES = [
  ['Pacific/Pago_Pago', 660],
  ['America/Los_Angeles', 480],
  ['America/Santiago', 180],
  ['UTC', 0],
  ['Europe/Berlin', -60],
  ['Asia/Kolkata', -330],
  ['Pacific/Kiritimati', -840]
];

export function inEveryZone(defineTests) {
  describe.each(ZONES)('in %s', (zone, offset) => {
    beforeAll(() => {
      globalThis.setTimeZone(zone);
      expect(new Date(2027, 0, 6).getTimezoneOffset()).toBe(offset);
    });
    defineTests();
  });
}
