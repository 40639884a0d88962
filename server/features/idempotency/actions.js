import { DAY } from "@soraseki/domain/time.js";
import { z } from "zod";
import { inTransaction } from "../../db/statements.js";
import { refusal } from "../../http/refusal.js";
import { digest } from "../../services/secrets.js";
import { deleteAnswersBefore, findAnswer, storeAnswer } from "./sql.js";

const KEY_LIFETIME = 7 * DAY;

const keyReused = refusal(422, "idempotencyKeyReused", {
    en: "This Idempotency-Key was already used for a different request.",
    ja: "このIdempotency-Keyは別の内容のリクエストで使用済みです。",
});

export const idempotencyHeaders = z.looseObject({
    "idempotency-key": z.string().min(1).max(255).optional(),
});

export const attemptOf = ({ user, routeOptions, headers, params, body }) =>
    headers["idempotency-key"] && {
        userId: user.id,
        route: routeOptions.url,
        key: headers["idempotency-key"],
        bodyHash: digest(JSON.stringify([params, body ?? {}])),
    };

// Runs `work` in a transaction that also stores its answer, so that a repeat of the attempt gets
// that answer back even when the server died before replying.
export const inTransactionOnce = ({ db, clock }, attempt, work) =>
    inTransaction(db, () => {
        if (!attempt) return work();
        const first = findAnswer(db, attempt);
        if (first) {
            if (!first.bodyHash.equals(attempt.bodyHash)) throw keyReused();
            return JSON.parse(first.answer);
        }
        const answer = work();
        storeAnswer(db, { ...attempt, answer: JSON.stringify(answer), now: clock.now() });
        return answer;
    });

export const forgetOldKeys = ({ db, clock }) =>
    deleteAnswersBefore(db, clock.now() - KEY_LIFETIME).changes > 0;
