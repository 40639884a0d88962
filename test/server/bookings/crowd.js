// Many diners against real server processes. The benchmark runs the same trials at full length.
import { inTransaction } from "@soraseki/server/db/statements.js";
import { startProgram } from "../../support/programs.js";

// A process of its own, on the data and at the time of a test API.
export const startProcess = async ({ folder, clock }) => {
    const flags = ["--empty", "--no-rate-limit", "--now", new Date(clock.now()).toISOString()];
    const { url, stop } = await startProgram(["dev/server.js", ...flags], { DATA_DIR: folder });

    return {
        post: async (path, { as, key, body = {} }) => {
            const reply = await fetch(url + path, {
                method: "POST",
                headers: {
                    "content-type": "application/json",
                    ...(as && { authorization: `Bearer ${as.token}` }),
                    ...(key && { "idempotency-key": key }),
                },
                body: JSON.stringify(body),
            });
            return { status: reply.status, body: await reply.json() };
        },
        kill: () => stop("SIGKILL"),
    };
};

export const several = ({ db }, length, make) =>
    inTransaction(db, () => Array.from({ length }, () => make()));

// Slots that are oversold, or whose count differs from their bookings.
export const wrongSlots = ({ db }) =>
    db
        .prepare(
            `SELECT id FROM slots WHERE seatsTaken > seatsTotal OR seatsTaken <> (
                SELECT total(partySize) FROM bookings
                WHERE slotId = slots.id AND status IN ('confirmed', 'completed', 'noShow'))`,
        )
        .all();

const CLIENTS = 16;
const BOOKINGS_A_DINER = 20;

// Kills the server once after each number of answers in `killAfter`, while diners keep booking.
// As in the app, an attempt that got no answer is sent again with the same key.
export const bookThroughKills = async (api, killAfter) => {
    const { db, given } = api;
    const slots = several(api, BOOKINGS_A_DINER, () =>
        given.slot(given.restaurant(), "2027-01-09 19:00", 100_000),
    );
    const most = killAfter.reduce((sum, answers) => sum + answers + CLIENTS, 0);
    const waiting = several(api, Math.ceil(most / slots.length), given.user).flatMap((as) =>
        slots.map(({ id }) => ({ as, key: `slot ${id}`, body: { slotId: id, partySize: 2 } })),
    );
    const answers = [];
    const stored = db.prepare("SELECT reference FROM bookings").pluck();
    const counts = { unanswered: 0, storedUnanswered: 0 };

    for (const lifetime of [...killAfter, Infinity]) {
        const server = await startProcess(api);
        const last = answers.length + lifetime;
        const keepBooking = async () => {
            while (waiting.length > 0 && answers.length < last) {
                const attempt = waiting.pop();
                try {
                    const answer = await server.post("/bookings", attempt);
                    if (answers.push(answer) === last) await server.kill();
                } catch (error) {
                    if (answers.length < last) throw error;
                    waiting.push(attempt);
                    counts.unanswered += 1;
                }
            }
        };
        await Promise.all(Array.from({ length: CLIENTS }, keepBooking)).finally(server.kill);
        counts.storedUnanswered += stored.all().length - answers.length;
    }

    const references = new Set(stored.all());
    const acknowledged = answers.filter(({ status }) => status === 201);
    const kept = acknowledged.filter(({ body }) => references.has(body.reference));
    return {
        ...counts,
        acknowledged: acknowledged.length,
        faults: {
            refused: answers.length - acknowledged.length,
            lost: acknowledged.length - kept.length,
            duplicates: references.size - kept.length,
            wrongSlots: wrongSlots(api).length,
        },
    };
};
