import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

// The 16 MiB form of OWASP's minimum for scrypt. A hash records its cost, so this can rise.
const COST = { N: 2 ** 14, r: 8, p: 5 };

// The callback form runs on Node's thread pool, so hashing never holds up a booking.
const derive = (password, salt, cost) => promisify(scrypt)(password, salt, 32, cost);

export const hashPassword = async (password) => {
    const salt = randomBytes(16).toString("base64");
    const key = await derive(password, salt, COST);
    return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64")].join("$");
};

export const passwordMatches = async (password, hash) => {
    if (!hash) {
        // An unknown account takes as long to refuse as a wrong password.
        await hashPassword(password);
        return false;
    }
    const [, N, r, p, salt, key] = hash.split("$");
    const cost = { N: Number(N), r: Number(r), p: Number(p) };
    return timingSafeEqual(await derive(password, salt, cost), Buffer.from(key, "base64"));
};
