// Each takes its work and records it in one transaction, so two servers never do it twice.
import { inTransaction } from "../../db/statements.js";
import { remind } from "../notifications/actions.js";
import * as sql from "./sql.js";
import { recordChange } from "./statusActions.js";

export const declineOverdueRequests = (context) =>
    inTransaction(context.db, () => {
        const overdue = sql.overdueRequests(context.db, context.clock.now());
        for (const booking of overdue) recordChange(context, booking, "lapse");
        return overdue.length > 0;
    });

export const giveDueReminders = (context) =>
    inTransaction(context.db, () => {
        const now = context.clock.now();
        const due = sql.takeDueReminders(context.db, now);
        // After an outage a late reminder still helps, but not once the meal has begun.
        for (const booking of due.filter(({ start }) => start > now)) remind(context, booking);
        return due.length > 0;
    });
