// Ways to spoil a valid request. A flaw is [path into the example, what to put there].
import * as fc from "fast-check";
import { z } from "zod";
import { httpRequest } from "./httpRequest.js";

// prettier-ignore
const NUMBERS = [
    0, -1, 1, 0.5, 50, 90, -90, 180, 360, 100_000, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324,
    Symbol("1e999"), Symbol("-0"), "NaN", "Infinity", "0x10", "１２", "9".repeat(400),
];

// prettier-ignore
const TIMES = [
    "0000-01-01", "0000-02-29", "0001-01-01", "1969-12-31", "2027-02-30", "2099-12-31",
    "9999-12-31", "+275760-09-13", "today", "0000-01-01T00:00:00+23:59", "2000-01-01T00:00:00Z",
    "2099-12-31T14:59:59.999Z", "9999-12-31T23:59:59-23:59", "2027-01-09T19:00", "00:00", "04:59",
    "24:00", "35:59", "99:99",
];

// prettier-ignore
const TEXTS = [
    "", " ", "\0", "a\0b", "\ud800", "a\udc00b", "\u202e\u200b", "\u3099", "\r\nBcc: a@example.com",
    "__proto__", "constructor", "'; --", '"', "%", "_", "*", "\\", "a OR (", "../soraseki.db",
    "missing.jpg", "1.0", " 1", "1_1", "-1_-1_-1", "0_0_0_1", "1e+308_1e+308", "true",
    "ﷺ".repeat(50), "𠮷".repeat(50), "あ ".repeat(50), "x".repeat(5000),
    Symbol("%"), Symbol("%E0%A4"), Symbol("%ED%A0%80"),
];

// prettier-ignore
const SHAPES = [
    undefined, null, true, false, [], [null], [[]], ["1", "2"], Array(600).fill(1), {},
    { length: 1e9 }, { toString: 1, valueOf: 1 }, JSON.parse('{"__proto__": {"role": "admin"}}'),
    { constructor: { prototype: {} } }, Symbol("[".repeat(5000) + "]".repeat(5000)),
];

const VALUES = [...NUMBERS, ...TIMES, ...TEXTS, ...SHAPES];

const HEADERS = {
    authorization: ["", "Bearer", "Bearer  ", "Basic YTpi", `Bearer ${"ÿ".repeat(4000)}`],
    "accept-language": ["", "*", "ja;q=x", ";;;,", "__proto__", "en;q=0, ja;q=0"],
    "idempotency-key": ["", " ", "__proto__", "k".repeat(4000)],
    "content-length": ["0", "1", "-1", "9".repeat(30)],
    "content-encoding": ["gzip"],
    range: ["bytes=9999999-", "bytes=5-1", "pages"],
    "if-match": ['"other"'],
    "content-type": [
        "",
        ";",
        "text/plain",
        "application/xml",
        "application/json",
        "application/json; charset=utf-16",
        "application/x-www-form-urlencoded",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
    ],
};

// Values of the field's own kind get past the first check, and so reach further.
const valuesLike = (valid, name) => {
    if (typeof valid === "number") return NUMBERS;
    if (/^\d+[-:]\d\d\b/.test(valid) || ["date", "time"].includes(name)) return TIMES;
    return typeof valid === "object" ? SHAPES : TEXTS;
};

const fieldsIn = (value, path) =>
    Object.entries(typeof value === "object" ? value : {})
        .slice(0, Array.isArray(value) ? 1 : Infinity)
        .flatMap(([name, inner]) => [
            [[...path, name], inner],
            ...fieldsIn(inner, [...path, name]),
        ]);

// Those that the example fills, and those that only the route's schema names.
const fieldsOf = (example, schema) =>
    Object.entries({ params: schema.params, query: schema.querystring, body: schema.body })
        .filter(([, declared]) => declared)
        .flatMap(([part, declared]) => {
            const { properties } = z.toJSONSchema(declared, {
                io: "input",
                unrepresentable: "any",
            });
            const blanks = [...Object.keys(properties), "__proto__"].map((name) => [name, ""]);
            return fieldsIn({ ...Object.fromEntries(blanks), ...example[part] }, [part]);
        });

const brokenPayloads = (example) => {
    const whole = Buffer.from(httpRequest(example).payload ?? '{"a": 1}');
    const text = whole.toString("latin1");
    return [
        ...[0, 1, 60, whole.length >> 1, -10, -1].map((end) => whole.subarray(0, end)),
        ...[
            text + text,
            `\xff\xfe${text}`,
            text.replaceAll('"', "'"),
            text.replaceAll("\r\n", "\n"),
            text.replace(/; filename="[^"]*"/, ""),
            text.padEnd(300_000),
        ].map((spoiled) => Buffer.from(spoiled, "latin1")),
    ];
};

// Each is [path, the values to try there].
export const targetsOf = (example, { schema }) => ({
    fields: fieldsOf(example, schema).flatMap(([path, valid]) => [
        [path, VALUES],
        [path, valuesLike(valid, path.at(-1))],
    ]),
    headers: Object.entries(HEADERS).map(([name, values]) => [["headers", name], values]),
    wholes: [
        [["body"], [...SHAPES, "text", 1]],
        [["payload"], brokenPayloads(example)],
    ],
});

const anyFlawIn = (targets) =>
    fc
        .constantFrom(...targets)
        .chain(([path, values]) => fc.constantFrom(...values.map((value) => [path, value])));

export const anyFlaws = (example, route) => {
    const { fields, headers, wholes } = targetsOf(example, route);
    const kinds = [fields, fields, fields, fields, headers, wholes].filter(({ length }) => length);
    return fc.array(fc.oneof(...kinds.map(anyFlawIn)), { minLength: 1, maxLength: 2 });
};

const replaced = (whole, [name, ...rest], value) => {
    if (name === undefined) return value;
    const inner = { [name]: replaced(whole?.[name], rest, value) };
    return Array.isArray(whole) ? Object.values({ ...whole, ...inner }) : { ...whole, ...inner };
};

export const withFlaws = (example, flaws) =>
    flaws.reduce((request, [path, value]) => replaced(request, path, value), example);
