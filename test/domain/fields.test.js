import assert from "node:assert/strict";
import { test } from "node:test";
import { formatPhone } from "@soraseki/domain/phone.js";
import * as fields from "@soraseki/domain/schemas/fields.js";
import { explainIssue } from "@soraseki/domain/schemas/issues.js";
import { scheduleSchema } from "@soraseki/domain/schemas/restaurants.js";

const readsAs = (schema, typedForms, expected) => {
    for (const typed of [...typedForms, expected])
        assert.equal(schema.parse(typed), expected, typed);
};

const complaint = (schema, typed) =>
    schema.safeParse(typed, { error: (issue) => explainIssue(issue, "en") }).error.issues[0]
        .message;

test("a Japanese phone number is read however it is typed", () => {
    const forms = ["０３ー１２３４ー５６７８", "03(1234)5678", "0312345678", "+81-3-1234-5678"];
    readsAs(fields.japanesePhone, forms, "+81312345678");
    readsAs(fields.japanesePhone, ["050-1234-5678"], "+815012345678");
    readsAs(fields.japanesePhone, ["0120-123-456"], "+81120123456");
    assert.equal(formatPhone("+81312345678"), "03-1234-5678");
});

test("a diner's number may be foreign, a restaurant's may not", () => {
    readsAs(fields.anyPhone, ["+1 (202) 555-0123"], "+12025550123");
    assert.match(complaint(fields.japanesePhone, "+1 (202) 555-0123"), /Japanese phone number/);
});

test("a foreign number with no country code is not taken for a Japanese one", () => {
    assert.match(complaint(fields.anyPhone, "(703) 555-0123"), /country code/);
    readsAs(fields.anyPhone, ["070-3555-0123", "81 70 3555 0123"], "+817035550123");
});

test("an email address is read as pasted, or as a Japanese keyboard types it", () => {
    const forms = [
        "\u2066aoi-k@example.com\u2069",
        "ａｏｉーｋ＠ｅｘａｍｐｌｅ。ｃｏｍ",
        "Aoi-K@example. com",
    ];
    readsAs(fields.email, forms, "aoi-k@example.com");
    assert.match(complaint(fields.email, "Aoi aoi@example.com"), /email/);
});

test("amounts are read with commas, units and full-width digits", () => {
    const yen = fields.integer(0, 100_000);
    readsAs(yen, ["３，８００円", "¥3,800", "￥3800", " 3800 "], 3800);
    readsAs(yen, ["3,000円（税込）", "¥3,000-", "3、000", "3.000"], 3000);
    for (const typed of ["3,8", "3,8000", "0,500"]) {
        assert.equal(complaint(yen, typed), "Enter a number");
    }
    assert.equal(complaint(yen, "3.5"), "Enter a whole number");
    assert.equal(complaint(yen, " "), "Required");
    assert.equal(complaint(yen, 100_001), "Must be at most 100,000");
});

test("a decimal takes no unit, so 30 m is never read as 30 km", () => {
    const kilometres = fields.decimal(0, 50);
    readsAs(kilometres, ["０．５", ".5"], 0.5);
    assert.equal(complaint(kilometres, "30m"), "Enter a number");
});

test("times past midnight are read as signs write them", () => {
    readsAs(fields.timeOfDay, ["26:00", "翌2:00", "２：００", "2時", "200"], "02:00");
    readsAs(fields.timeOfDay, ["1830", "18時半", "18時30分"], "18:30");
    assert.match(complaint(fields.timeOfDay, "18:75"), /24-hour time/);
});

test("opening hours of more than a day are refused, not cut short", () => {
    const until = (closes) => ({ hours: [{ weekday: 5, opens: "9:00", closes }] });
    assert.equal(scheduleSchema.parse(until("翌9:00")).hours[0].closes, "09:00");
    for (const closes of ["翌10:00", "34:00"]) {
        const [issue] = scheduleSchema.safeParse(until(closes)).error.issues;
        assert.deepEqual(issue.path, ["hours", 0, "closes"]);
        assert.match(explainIssue(issue, "en"), /within 24 hours/);
    }
});

test("dates are read year first, and must exist", () => {
    readsAs(fields.calendarDate, ["2027/1/8", "２０２７年１月８日"], "2027-01-08");
    assert.match(complaint(fields.calendarDate, "2027-02-30"), /real date/);
    readsAs(fields.dateOrToday, [" Today"], "today");
});

test("a choice is read in any width and case", () => {
    readsAs(fields.oneOf(["sushi", "ramen"]), [" Ramen", "ｒａｍｅｎ"], "ramen");
});

test("characters are code points", () => {
    const note = fields.paragraphs({ max: 200 });
    readsAs(note, [], "𠮷".repeat(200));
    assert.equal(complaint(note, "𠮷".repeat(201)), "Use at most 200 characters");
});

test("a cut emoji is dropped, and invisible text is blank", () => {
    const name = fields.line({ max: 50 });
    readsAs(name, ["👩‍🍳 Aoi\ud83c", "\udf63👩‍🍳 Aoi"], "👩‍🍳 Aoi");
    assert.equal(complaint(name, "\u200b \u202e"), "Required");
});

test("a blank optional field clears its value", () => {
    readsAs(fields.optional(fields.anyPhone), ["", "　"], null);
});
