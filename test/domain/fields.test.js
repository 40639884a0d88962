import assert from "node:assert/strict";
import { test } from "node:test";
import { formatPhone } from "@soraseki/domain/phone.js";
import * as fields from "@soraseki/domain/schemas/fields.js";
import { explainIssue } from "@soraseki/domain/schemas/issues.js";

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

test("amounts are read with commas, units and full-width digits", () => {
    const yen = fields.integer(0, 100_000);
    readsAs(yen, ["３，８００円", "¥3,800", "￥3800", " 3800 "], 3800);
    assert.equal(complaint(yen, "3,8"), "Enter a number");
    assert.equal(complaint(yen, "3.5"), "Enter a whole number");
    assert.equal(complaint(yen, " "), "Required");
    assert.equal(complaint(yen, 100_001), "Must be at most 100,000");
});

test("times past midnight are read as signs write them", () => {
    readsAs(fields.timeOfDay, ["26:00", "翌2:00", "２：００", "2時", "200"], "02:00");
    readsAs(fields.timeOfDay, ["1830", "18時半", "18時30分"], "18:30");
    assert.match(complaint(fields.timeOfDay, "18:75"), /24-hour time/);
});

test("dates are read year first, and must exist", () => {
    readsAs(fields.calendarDate, ["2027/1/8", "２０２７年１月８日"], "2027-01-08");
    assert.match(complaint(fields.calendarDate, "2027-02-30"), /real date/);
    readsAs(fields.dateOrToday, [" Today"], "today");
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
