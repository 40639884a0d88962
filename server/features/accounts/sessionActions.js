import { DAY, MINUTE } from "@soraseki/domain/time.js";
import { digest, randomToken } from "../../services/secrets.js";
import { accountSuspended } from "./refusals.js";
import * as sql from "./sql.js";

const LIFETIME = 30 * DAY;

// Renewing at every call would turn each read into a write to disk, so a renewal also covers the
// calls of the next few minutes.
const expiryFrom = (now) => now + LIFETIME + 10 * MINUTE;

export const startSession = ({ db, clock, supportEmail }, user) => {
    if (user.suspendedAt) throw accountSuspended(supportEmail);
    const token = randomToken();
    sql.insertSession(db, {
        tokenHash: digest(token),
        userId: user.id,
        expiresAt: expiryFrom(clock.now()),
    });
    return { token, user };
};

export const userForToken = ({ db, clock }, token) => {
    const now = clock.now();
    const tokenHash = digest(token);
    const user = sql.findSessionUser(db, { tokenHash, now });
    if (user && user.sessionExpiresAt < now + LIFETIME) {
        sql.extendSession(db, { tokenHash, expiresAt: expiryFrom(now) });
    }
    return user;
};

export const endSession = ({ db }, token) => sql.deleteSession(db, digest(token));

export const forgetExpiredSessions = ({ db, clock }) =>
    sql.deleteExpiredSessions(db, clock.now()).changes > 0;
