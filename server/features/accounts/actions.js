import { email as emailField } from "@soraseki/domain/schemas/fields.js";
import { inTransaction } from "../../db/statements.js";
import { hashPassword } from "../../services/passwords.js";
import { userWithPassword } from "./guessActions.js";
import { emailTaken, notADiner, wrongCredentials } from "./refusals.js";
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

export const signIn = async (context, credentials, ip) => {
    const user = await userWithPassword(context, credentials, ip);
    if (!user) throw wrongCredentials();
    return startSession(context, user);
};

export const editProfile = ({ db }, user, changes) =>
    inTransaction(db, () => sql.updateProfile(db, { ...sql.findUser(db, user.id), ...changes }));

export const applyForRole = ({ db }, { id }, { role }) =>
    inTransaction(db, () => {
        if (sql.findUser(db, id).role !== "diner") throw notADiner();
        return sql.updateRole(db, { id, role, roleStatus: "pending", rejectionReason: null });
    });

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
