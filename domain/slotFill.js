import { growWithinRoom } from "./room.js";
import { repeatWeek, usualStayAt } from "./slotPattern.js";
import { diningDaySpan } from "./time.js";

const startsIn = ({ from, until }, { start }) => start >= from && start < until;

// What brings a span of time in line with a planned week: slots to `open` ({start, stayMinutes,
// seats}), stored ones to `remove`, and booked ones to `shrink` ({id, seats}). `stored` must reach a
// whole stay past both ends of the span.
//
// Edited days are left alone. A booked slot stays as it is and new slots share what it leaves; only
// when the room can no longer hold it does it give up seats, and then only unsold ones.
export const planFill = ({ roomSeats, week, span, stored, editedDays, now }) => {
    const editedSpans = editedDays.map(diningDaySpan);
    const followsPattern = (slot) =>
        startsIn(span, slot) && !editedSpans.some((edited) => startsIn(edited, slot));

    const claimOf = (slot) => {
        const { id, start, seatsTaken, seatsTotal } = slot;
        const wanted = start > now ? seatsTotal : seatsTaken;
        return {
            id,
            start,
            stayMinutes: Math.max(slot.stayMinutes, usualStayAt(week, start)),
            seats: followsPattern(slot) ? seatsTaken : wanted,
            wanted,
        };
    };

    const kept = stored.filter((slot) => slot.booked || !followsPattern(slot));
    const keptStarts = new Set(kept.map(({ start }) => start));
    const planned = repeatWeek(week, span)
        .filter((slot) => followsPattern(slot) && !keptStarts.has(slot.start))
        .map(({ start, stayMinutes, seats }) => ({ start, stayMinutes, seats: 0, wanted: seats }));

    const shares = growWithinRoom(roomSeats, [...kept.map(claimOf), ...planned]);
    const open = shares.slice(kept.length).filter(({ seats }) => seats > 0);
    const openStarts = new Set(open.map(({ start }) => start));
    return {
        open,
        remove: stored.filter(({ start }) => !keptStarts.has(start) && !openStarts.has(start)),
        shrink: shares.slice(0, kept.length).filter(({ seats, wanted }) => seats < wanted),
    };
};
