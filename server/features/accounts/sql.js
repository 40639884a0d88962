import { one, run } from "../../db/statements.js";

export const insertUser = one(`
    INSERT INTO users (authSubject, passwordHash, displayName, role, roleStatus, language, createdAt)
    VALUES (:email, :passwordHash, :displayName, :role, :roleStatus, :language, :now)
    ON CONFLICT (authSubject) DO NOTHING
    RETURNING *`);

export const findUser = one("SELECT * FROM users WHERE id = ?");

export const findUserByEmail = one("SELECT * FROM users WHERE authSubject = ?");

export const updateProfile = one(`
    UPDATE users SET displayName = :displayName, phone = :phone, language = :language
    WHERE id = :id RETURNING *`);

export const updateRole = one(`
    UPDATE users SET role = :role, roleStatus = :roleStatus, rejectionReason = :rejectionReason
    WHERE id = :id RETURNING *`);

export const insertSession = run(`
    INSERT INTO sessions (tokenHash, userId, expiresAt) VALUES (:tokenHash, :userId, :expiresAt)`);

export const findSessionUser = one(`
    SELECT users.*, sessions.expiresAt AS sessionExpiresAt
    FROM sessions JOIN users ON users.id = sessions.userId
    WHERE tokenHash = :tokenHash AND expiresAt > :now AND suspendedAt IS NULL`);

export const extendSession = run(
    "UPDATE sessions SET expiresAt = :expiresAt WHERE tokenHash = :tokenHash",
);

export const deleteSession = run("DELETE FROM sessions WHERE tokenHash = ?");

export const deleteSessionsOf = run("DELETE FROM sessions WHERE userId = ?");

export const deleteExpiredSessions = run("DELETE FROM sessions WHERE expiresAt <= ? LIMIT 500");
