// Response schemas take rows as SQLite returns them, and these codecs give each stored value its
// form on the wire. Fields that a schema does not list are never sent.
import { z } from "zod";

export const id = z.codec(z.string(), z.number(), { decode: Number, encode: String });

export const flag = z.codec(z.boolean(), z.union([z.number(), z.boolean()]), {
    decode: Number,
    encode: Boolean,
});

// Also reads an instant in a request, as epoch milliseconds.
export const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
    decode: (text) => Date.parse(text),
    encode: (milliseconds) => new Date(milliseconds).toISOString(),
});

export const json = (schema) =>
    z.codec(schema, z.string(), {
        decode: (value) => JSON.stringify(value),
        encode: (text) => JSON.parse(text),
    });

export const idParams = z.object({ id: z.string() });
