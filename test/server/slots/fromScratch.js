// What the server keeps or skips to save time, worked out the slow way from every slot.
import { bookableWindow } from "@soraseki/domain/bookable.js";
import { isOpenAt } from "@soraseki/domain/hours.js";
import { planFill } from "@soraseki/domain/slotFill.js";
import { planWeek } from "@soraseki/domain/slotPattern.js";
import { DAY, diningDayOf, MINUTE } from "@soraseki/domain/time.js";
import { daysToFill } from "@soraseki/server/features/slots/fillActions.js";
import { spanOf, stillToCome } from "@soraseki/server/features/slots/spans.js";

const onSale = (slot) => slot.onSale * slot.seatsLeft;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const totalsOf = (slots) => ({
    slots: slots.length,
    slotsOnSale: sum(slots.map((slot) => slot.onSale)),
    seatsTaken: sum(slots.map((slot) => slot.seatsTaken)),
    seatsOnSale: sum(slots.map(onSale)),
    mostSeats: Math.max(0, ...slots.map(onSale)),
});

const halfHoursFor = (party, slots) => {
    const bitOf = ({ start }) => 2 ** Math.floor((start % DAY) / (30 * MINUTE));
    return sum([...new Set(slots.filter((slot) => onSale(slot) >= party).map(bitOf))]);
};

export const summariesOf = (slots) =>
    [...new Set(slots.map(({ day }) => day))].map((day) => {
        const own = slots.filter((slot) => slot.day === day);
        const bits = [1, 2, 4, 6, 8].map((party) => [`seats${party}`, halfHoursFor(party, own)]);
        return { day, ...totalsOf(own), ...Object.fromEntries(bits) };
    });

export const bookableTotalsOn = (date, slots, now) => {
    const { earliest, latest } = bookableWindow(now);
    return totalsOf(
        slots.filter(({ day, start }) => day === date && earliest <= start && start <= latest),
    );
};

export const afterPattern = (pattern, { slots, editedDays, hours }, now) => {
    const { open, remove, shrink } = planFill({
        roomSeats: pattern.roomSeats,
        week: planWeek(pattern),
        span: stillToCome(spanOf(daysToFill(now)), now),
        stored: slots,
        editedDays,
        now,
    });
    const byStart = new Map(slots.map((slot) => [slot.start, slot]));
    for (const { start } of remove) byStart.delete(start);
    for (const { start, seats } of shrink)
        byStart.set(start, { ...byStart.get(start), seatsTotal: seats });
    for (const { start, stayMinutes, seats: seatsTotal } of open) {
        const outsideHours = Number(!isOpenAt({ hours }, start));
        byStart.set(start, {
            start,
            day: diningDayOf(start),
            seatsTotal,
            stayMinutes,
            outsideHours,
        });
    }
    return [...byStart.values()].sort((a, b) => a.start - b.start);
};

export const withoutPattern = ({ slots, editedDays, pattern }, now) =>
    slots.filter(
        ({ start, day, booked }) => !pattern || start <= now || booked || editedDays.includes(day),
    );

export const afterHours = (hours, before, now) =>
    before.slots.map((slot) => {
        const [was, is] = [before.hours, hours].map((each) =>
            isOpenAt({ hours: each }, slot.start),
        );
        return slot.start > now && (was || is) ? { ...slot, outsideHours: Number(!is) } : slot;
    });
