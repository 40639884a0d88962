// Each slot is its own pool of seats, so the room is shared out between slots whose stays overlap.
// Here a slot is {start, stayMinutes, seats}.
import { MINUTE } from "./time.js";

// Counts the seats promised at each arrival, the only moments when the room gets fuller. With a
// `cycle` the slots repeat, and the last ones overlap the first.
const openLedger = (slots, cycle = Infinity) => {
    const arrivals = [...slots]
        .sort((a, b) => a.start - b.start)
        .map((slot) => ({ slot, sharers: 0, promised: 0 }));
    const arrivalsDuring = new Map();

    arrivals.forEach(({ slot }, first) => {
        const during = [];
        for (let next = first; next < first + arrivals.length; next += 1) {
            const arrival = arrivals[next % arrivals.length];
            const start = arrival.slot.start + (next < arrivals.length ? 0 : cycle);
            if (start >= slot.start + slot.stayMinutes * MINUTE) break;
            arrival.sharers += 1;
            during.push(arrival);
        }
        arrivalsDuring.set(slot, during);
    });

    const most = (slot, count) => Math.max(...arrivalsDuring.get(slot).map(count));
    return {
        mostSharers: (slot) => most(slot, ({ sharers }) => sharers),
        mostPromised: (slot) => most(slot, ({ promised }) => promised),
        promise: (slot, seats) => {
            for (const arrival of arrivalsDuring.get(slot)) arrival.promised += seats;
        },
    };
};

// Every slot keeps its `seats`. Then each in turn grows towards `wanted`, as far as the room allows.
export const growWithinRoom = (roomSeats, slots, cycle) => {
    const ledger = openLedger(slots, cycle);
    for (const slot of slots) ledger.promise(slot, slot.seats);
    return slots.map((slot) => {
        const spare = Math.max(0, roomSeats - ledger.mostPromised(slot));
        const growth = Math.min(spare, slot.wanted - slot.seats);
        ledger.promise(slot, growth);
        return { ...slot, seats: slot.seats + growth };
    });
};

// Equal shares, with the seats that do not divide going to the earlier slots.
export const shareRoom = (roomSeats, slots, cycle) => {
    const ledger = openLedger(slots, cycle);
    const shares = slots.map((slot) => {
        const seats = Math.floor(roomSeats / ledger.mostSharers(slot));
        return { ...slot, seats, wanted: seats + 1 };
    });
    return growWithinRoom(roomSeats, shares, cycle);
};
