import { growWithinRoom } from "./room.js";
import { repeatWeek, usualStayAt } from "./slotPattern.js";
import { diningDaySpan } from "./time.js";

const startsIn = ({ from, until }, { start }) => start >= from && start < until;

// What a stored slot holds of the room.
const shareOf = ({ id, start, stayMinutes, seatsTaken, seatsTotal }, week, now) => {
    const seats = start > now ? seatsTotal : seatsTaken;
    return {
        id,
        start,
        stayMinutes: Math.max(stayMinutes, usualStayAt(week, start)),
        seats,
        wanted: seats,
    };
};

// Whether the stored slot `id` can have `more` seats.
export const hasRoomFor = ({ roomSeats, week, stored, now }, { id, more }) => {
    const shares = stored.map((slot) => shareOf(slot, week, now));
    shares.find((share) => share.id === id).wanted += more;
    return growWithinRoom(roomSeats, shares).every(({ seats, wanted }) => seats === wanted);
};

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

    const claimOf = (slot) => ({
        ...shareOf(slot, week, now),
        ...(followsPattern(slot) && { seats: slot.seatsTaken }),
    });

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
