import { all, one, run } from "../../db/statements.js";

const ADDRESS = "iif(:channel = 'mail', authSubject, phone)";
const REACHABLE_USER = `FROM users WHERE id = :userId AND deletedAt IS NULL AND ${ADDRESS} NOT NULL`;

export const findRecipient = one(`SELECT ${ADDRESS} AS address, language ${REACHABLE_USER}`);

export const queueMessage = run(`
    INSERT INTO outbox (userId, notificationId, channel, dueAt)
    SELECT id, :notificationId, :channel, :now ${REACHABLE_USER}`);

export const queueDecision = run(`
    INSERT OR REPLACE INTO outbox (userId, topic, decision, channel, dueAt)
    SELECT id, :topic, :decision, :channel, :now ${REACHABLE_USER}`);

// Taking a message already sets its next try. That keeps other servers off it meanwhile, and
// needs no repair if this one dies while sending.
export const takeDueMessages = all(`
    UPDATE outbox SET attempts = attempts + 1, dueAt = :now + (:firstWait << attempts)
    WHERE channel = :channel AND dueAt <= :now
    RETURNING * ORDER BY dueAt LIMIT :limit`);

export const deleteMessage = run("DELETE FROM outbox WHERE id = :id");

export const deleteMessagesTo = run("DELETE FROM outbox WHERE userId = ?");
