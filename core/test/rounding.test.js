import assert from "node:assert/strict";
import { mock, test } from "node:test";
import fc from "fast-check";
import { formatNumber, formatShortNumber } from "../numbers.js";

// Formats as Hermes does on iOS, where halves go to the even digit.
const { NumberFormat } = Intl;
mock.method(Intl, "NumberFormat", function (language, options) {
  return new NumberFormat(language, { ...options, roundingMode: "halfEven" });
});

test("halves round up, whatever the platform would do", () => {
  assert.deepEqual(
    [formatNumber(0.5005, "en", 3), formatNumber(2.5, "en"), formatShortNumber(1.005, "de", { decimals: 2 })],
    ["0.501", "3", "1,01"],
  );
});

test("every number reads as the standard's own rounding gives it", () => {
  const values = fc.oneof(
    fc.double({ min: -1e9, max: 1e9, noNaN: true }),
    fc.integer({ min: 0, max: 1e7 }).map((n) => (10 * n + 5) / 1e4),
  );
  const agrees = fc.property(values, fc.nat(4), (value, decimals) => {
    const standard = new NumberFormat("en", { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
    assert.equal(formatNumber(value, "en", decimals), standard.format(value));
  });
  fc.assert(agrees, { seed: 52, numRuns: 2000 });
});
