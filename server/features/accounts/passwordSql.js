import { one, run } from "../../db/statements.js";

export const updatePassword = run("UPDATE users SET passwordHash = :passwordHash WHERE id = :id");

export const deleteOtherSessions = run(
    "DELETE FROM sessions WHERE userId = :id AND tokenHash IS NOT :keptHash",
);

export const findResetCode = one("SELECT * FROM resetCodes WHERE userId = ?");

export const putResetCode = run(`
    REPLACE INTO resetCodes (userId, codeHash, triesLeft, issuedAt) VALUES (:id, :codeHash, :tries, :now)`);

export const spendResetTry = one(`
    UPDATE resetCodes SET triesLeft = triesLeft - 1
    WHERE userId = (SELECT id FROM users WHERE authSubject = :email)
        AND triesLeft > 0 AND issuedAt > :since
    RETURNING *`);

export const deleteResetCode = run("DELETE FROM resetCodes WHERE userId = ?");

export const deleteResetCodesBefore = run("DELETE FROM resetCodes WHERE issuedAt <= ? LIMIT 500");
