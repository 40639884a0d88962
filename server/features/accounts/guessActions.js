import { normalizeIP } from "@fastify/rate-limit";
import { MINUTE } from "@soraseki/domain/time.js";
import { passwordMatches } from "../../services/passwords.js";
import { digest } from "../../services/secrets.js";
import * as sql from "./guessSql.js";
import { tooManyGuesses, wrongPassword } from "./refusals.js";
import { findUserByEmail } from "./sql.js";

const WINDOW = 15 * MINUTE;

// Each alone is loose: phones share addresses, and a stranger must not lock anyone out.
const MOST_GUESSES = { together: 10, account: 300, address: 300 };

const refuseWhenGuessing = ({ db, clock, rateLimits }, guesser) => {
    if (!rateLimits) return;
    const counts = sql.countGuesses(db, { ...guesser, since: clock.now() - WINDOW });
    if (Object.entries(MOST_GUESSES).some(([kind, most]) => counts[kind] >= most)) {
        throw tooManyGuesses(WINDOW / MINUTE);
    }
};

// The account, if this is its password.
export const userWithPassword = async (context, { email, password }, ip) => {
    const { db, clock } = context;
    const guesser = { account: digest(email), address: digest(normalizeIP(ip)) };
    refuseWhenGuessing(context, guesser);
    const hash = findUserByEmail(db, email)?.passwordHash;
    const matches = await passwordMatches(password, hash);

    // While the hash ran, other guesses may have reached the limit, or the account changed.
    refuseWhenGuessing(context, guesser);
    const user = findUserByEmail(db, email);
    if (matches && user?.passwordHash === hash) {
        sql.deleteGuesses(db, guesser);
        return user;
    }
    sql.insertGuess(db, { ...guesser, now: clock.now() });
    return undefined;
};

export const confirmPassword = async (context, { authSubject: email }, password, ip) => {
    if (!(await userWithPassword(context, { email, password }, ip))) throw wrongPassword();
};

export const forgetOldGuesses = ({ db, clock }) =>
    sql.deleteGuessesBefore(db, clock.now() - WINDOW).changes > 0;
