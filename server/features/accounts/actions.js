import { email as emailField } from "@soraseki/domain/schemas/fields.js";
import { inTransaction } from "../../db/statements.js";
import { hashPassword, passwordMatches } from "../../services/passwords.js";
import { accountSuspended, emailTaken, wrongCredentials } from "./refusals.js";
import { startSession } from "./sessionActions.js";
import * as sql from "./sql.js";

export const signUp = async (context, { password, ...account }, language) => {
    const { db, clock } = context;
    const passwordHash = await hashPassword(password);
    const roleStatus = account.role === "diner" ? "approved" : "pending";
    return inTransaction(db, () => {
        const user = sql.insertUser(db, {
            ...account,
            passwordHash,
            roleStatus,
            language,
            now: clock.now(),
        });
        if (!user) throw emailTaken();
        return startSession(context, user);
    });
};

export const signIn = async (context, { email, password }) => {
    const user = sql.findUserByEmail(context.db, email);
    if (!(await passwordMatches(password, user?.passwordHash))) throw wrongCredentials();
    if (user.suspendedAt) throw accountSuspended();
    return startSession(context, user);
};

export const editProfile = ({ db }, user, changes) =>
    inTransaction(db, () => sql.updateProfile(db, { ...sql.findUser(db, user.id), ...changes }));

// For operator commands, which name an account by its typed email address.
export const accountNamed = (db, typedEmail) => {
    const user = sql.findUserByEmail(db, emailField.safeParse(typedEmail).data ?? null);
    if (!user) throw new Error(`No account has the email address ${typedEmail}. Sign up first.`);
    return user;
};

export const makeAdmin = ({ db }, typedEmail) =>
    inTransaction(db, () =>
        sql.updateRole(db, {
            id: accountNamed(db, typedEmail).id,
            role: "admin",
            roleStatus: "approved",
            rejectionReason: null,
        }),
    );
