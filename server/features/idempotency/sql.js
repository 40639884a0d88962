import { one, run } from "../../db/statements.js";

export const findAnswer = one(`
    SELECT bodyHash, answer FROM idempotencyKeys
    WHERE userId = :userId AND route = :route AND key = :key`);

export const storeAnswer = run(`
    INSERT INTO idempotencyKeys (userId, route, key, bodyHash, answer, createdAt)
    VALUES (:userId, :route, :key, :bodyHash, :answer, :now)`);

export const deleteAnswersBefore = run("DELETE FROM idempotencyKeys WHERE createdAt < ? LIMIT 500");
