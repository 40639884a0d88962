import { RESET_CODE } from "@soraseki/domain/schemas/accounts.js";
import { inFours } from "@soraseki/domain/text.js";
import { MINUTE } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { hashPassword } from "../../services/passwords.js";
import { digest, readableCode } from "../../services/secrets.js";
import { confirmPassword } from "./guessActions.js";
import * as sql from "./passwordSql.js";
import { wrongResetCode } from "./refusals.js";
import { RESET_MAIL } from "./resetMail.js";
import { startSession } from "./sessionActions.js";
import { findUser, findUserByEmail } from "./sql.js";

const CODE_LIFETIME = RESET_CODE.minutes * MINUTE;
const RESEND_AFTER = MINUTE;

// Whoever knew the old password is signed out with it.
const setPassword = (db, { id, passwordHash, keptHash = null }) => {
    sql.updatePassword(db, { id, passwordHash });
    sql.deleteResetCode(db, id);
    sql.deleteOtherSessions(db, { id, keptHash });
};

export const changePassword = async (
    context,
    { user, token, ip },
    { currentPassword, password },
) => {
    const passwordHash = await hashPassword(password);
    await confirmPassword(context, user, currentPassword, ip);
    inTransaction(context.db, () =>
        setPassword(context.db, { id: user.id, passwordHash, keptHash: digest(token) }),
    );
};

export const issueResetCode = ({ db, clock }, { id }) => {
    const code = readableCode(RESET_CODE.length);
    sql.putResetCode(db, { id, codeHash: digest(code), tries: RESET_CODE.tries, now: clock.now() });
    return inFours(code);
};

// Answers the same whether or not the account exists.
export const requestReset = (context, { email }, language) => {
    const { db, clock, mail, supportEmail, log } = context;
    const user = mail && findUserByEmail(db, email);
    const lastIssued = (user && sql.findResetCode(db, user.id)?.issuedAt) ?? -Infinity;
    if (user && clock.now() - lastIssued >= RESEND_AFTER) {
        // Not through the outbox, which would store the code.
        mail.send({ to: email, ...RESET_MAIL[language](issueResetCode(context, user)) }).catch(
            (err) => log.warn({ err }, "A reset code was not sent"),
        );
    }
    return { sendsMail: Boolean(mail), supportEmail };
};

export const resetPassword = async (context, { email, code, password }) => {
    const { db, clock } = context;
    const passwordHash = await hashPassword(password);
    // A wrong code is refused only after the commit, so that the try still counts.
    const session = inTransaction(db, () => {
        const issued = sql.spendResetTry(db, { email, since: clock.now() - CODE_LIFETIME });
        if (!issued?.codeHash.equals(digest(code))) return null;
        setPassword(db, { id: issued.userId, passwordHash });
        return startSession(context, findUser(db, issued.userId));
    });
    if (!session) throw wrongResetCode();
    return session;
};

export const forgetOldResetCodes = ({ db, clock }) =>
    sql.deleteResetCodesBefore(db, clock.now() - CODE_LIFETIME).changes > 0;
