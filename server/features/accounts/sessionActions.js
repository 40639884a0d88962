import { DAY, MINUTE } from "@soraseki/domain/time.js";
import { digest, randomToken } from "../../services/secrets.js";
import { accountSuspended } from "./refusals.js";
import * as sql from "./sql.js";

const LIFETIME = 30 * DAY;

// Renewing at every call would turn each read into a write to disk.
const RENEW_AFTER = 10 * MINUTE;

export const startSession = ({ db, clock }, user) => {
    if (user.suspendedAt) throw accountSuspended();
    const token = randomToken();
    sql.insertSession(db, {
        tokenHash: digest(token),
        userId: user.id,
        expiresAt: clock.now() + LIFETIME,
    });
    return { token, user };
};

export const userForToken = ({ db, clock }, token) => {
    const now = clock.now();
    const tokenHash = digest(token);
    const user = sql.findSessionUser(db, { tokenHash, now });
    if (user && now + LIFETIME - user.sessionExpiresAt >= RENEW_AFTER) {
        sql.extendSession(db, { tokenHash, expiresAt: now + LIFETIME });
    }
    return user;
};

export const endSession = ({ db }, token) => sql.deleteSession(db, digest(token));

export const forgetExpiredSessions = ({ db, clock }) =>
    sql.deleteExpiredSessions(db, clock.now()).changes > 0;
