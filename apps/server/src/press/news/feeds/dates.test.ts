import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { type DateContext, parseFeedDate } from "./dates";

function read(text: string, context: DateContext = { language: "es" }) {
  const time = parseFeedDate(text, context);
  return time === null ? null : new Date(time).toISOString().replace(".000Z", "");
}

describe("parseFeedDate", () => {
  it.each([
    ["Fri, 17 May 2019 06:00:00 BST", "2019-05-17T05:00:00"],
    ["  Wed, 2 Aug 2017 15:42:30 +0200\n", "2017-08-02T13:42:30"],
    ["Tue, 03 Mar 26 09:05 EST", "2026-03-03T14:05:00"],
    ["Seg, 24 Set 2018 19:42:40 -0300", "2018-09-24T22:42:40"],
    ["Mar, 13 Ene 2026 10:00:00 GMT+1", "2026-01-13T09:00:00"],
    ["miércoles, 5 de agosto de 2026 - 9:30 p. m.", "2026-08-05T21:30:00"],
    ["Sáb, 1º de março de 2025 08h15", "2025-03-01T08:15:00"],
    ["mar. 14 juil. 2026 18:00:00 CEST", "2026-07-14T16:00:00"],
    ["1er février 2026 à 20h45", "2026-02-01T20:45:00"],
    ["16 juin 2026", "2026-06-16T00:00:00"],
    ["March 3rd, 2026 12:10 AM", "2026-03-03T00:10:00"],
    ["2017-01-07T09:00:01.250-05:00", "2017-01-07T14:00:01"],
    ["2026-08-03T13:45:00Z", "2026-08-03T13:45:00"],
    ["03/08/2026 13:45", "2026-08-03T13:45:00"],
    ["13:45 - 03/08/2026", "2026-08-03T13:45:00"],
    ["Mon, 03 Aug 2026 13:45:00 +9900", "2026-08-03T13:45:00"],
    ["1785764700", "2026-08-03T13:45:00"],
  ])("reads %j", (text, expected) => {
    expect(read(text)).toBe(expected);
  });

  it("takes a zone that it does not know for no date, and not for UTC", () => {
    const read = (zone: string) =>
      parseFeedDate(`Mon, 03 Aug 2026 13:45:00 ${zone}`, { language: "en" });
    expect(["IST", "(AMT)", "Mars/Olympus"].map(read)).toEqual([null, null, null]);
    expect(read("Asia/Kolkata")).toBe(Date.UTC(2026, 7, 3, 8, 15));
    expect(read("hrs")).toBe(Date.UTC(2026, 7, 3, 13, 45));
  });

  it("reads a date without a zone in the source's own, summer time included", () => {
    const madrid = { language: "es", timeZone: "Europe/Madrid" } as const;
    expect(read("2026-08-03 13:45:00", madrid)).toBe("2026-08-03T11:45:00");
    expect(read("2026-01-03 13:45:00", madrid)).toBe("2026-01-03T12:45:00");
    expect(read("2026-01-03 13:45:00 GMT", madrid)).toBe("2026-01-03T13:45:00");
  });

  it("does not guess between day and month in English", () => {
    expect(read("03/08/2026 13:45", { language: "en" })).toBeNull();
    expect(read("08/23/2026 13:45", { language: "en" })).toBe("2026-08-23T13:45:00");
  });

  it.each(["", "ayer", "31 Feb 2026", "3 Foo 2026", "2026-08-03 25:00", "1 Jan 1970 00:00 GMT"])(
    "finds no date in %j",
    (text) => expect(read(text)).toBeNull(),
  );

  it("reads back both standard forms of any time", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1e9, max: 4e9 }), (seconds) => {
        const date = new Date(seconds * 1000);
        for (const text of [date.toUTCString(), date.toISOString()]) {
          expect(parseFeedDate(text, { language: "en" })).toBe(date.getTime());
        }
      }),
      { seed: 1 },
    );
  });
});
