import { createHash, randomBytes, randomInt } from "node:crypto";

// No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V pairs: codes are read aloud and typed from a screen.
const READABLE = "23456789ACDEFGHJKMNPQRTVWXY";

export const readableCode = (length) =>
    Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join("");

export const randomToken = () => randomBytes(32).toString("base64url");

export const digest = (text) => createHash("sha256").update(text).digest();
