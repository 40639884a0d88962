// Each slot is its own pool of seats, so the room is shared out between slots whose stays overlap.
// Here a slot is {start, stayMinutes, seats}.
import { MINUTE } from "./time.js";

// The room only gets fuller at an arrival. Numbers the arrivals in order of time, and gives each
// slot's stay as the run of them from `first` until `end`. With a `cycle` the slots repeat, so the
// last stays run on into the first arrivals.
const staysOf = (slots, cycle = Infinity) => {
    const stays = slots.map((slot) => ({ slot, first: 0, end: 0 }));
    const inOrder = [...stays].sort((a, b) => a.slot.start - b.slot.start);
    const starts = inOrder.map(({ slot }) => slot.start);
    const arrivals = starts.concat(starts.map((start) => start + cycle));
    inOrder.forEach((stay, first) => {
        const leaves = starts[first] + stay.slot.stayMinutes * MINUTE;
        stay.first = first;
        stay.end = first;
        while (arrivals[stay.end] < leaves) stay.end += 1;
    });
    return stays;
};

// A count for each arrival, added to and read a stay at a time.
const openTally = ({ length }) => {
    const counts = Array(length).fill(0);
    return {
        add: ({ first, end }, amount) => {
            for (let at = first; at < end; at += 1) counts[at % length] += amount;
        },
        mostDuring: ({ first, end }) => {
            let most = 0;
            for (let at = first; at < end; at += 1) most = Math.max(most, counts[at % length]);
            return most;
        },
    };
};

// Every slot keeps its `seats`. Then each in turn grows towards `wanted`, as far as the room allows.
export const growWithinRoom = (roomSeats, slots, cycle) => {
    const stays = staysOf(slots, cycle);
    const promised = openTally(stays);
    for (const stay of stays) promised.add(stay, stay.slot.seats);
    return stays.map((stay) => {
        const { seats, wanted } = stay.slot;
        const spare = Math.max(0, roomSeats - promised.mostDuring(stay));
        const growth = Math.min(spare, wanted - seats);
        promised.add(stay, growth);
        return { ...stay.slot, seats: seats + growth };
    });
};

// Equal shares, with the seats that do not divide going to the earlier slots.
export const shareRoom = (roomSeats, slots, cycle) => {
    const stays = staysOf(slots, cycle);
    const sharers = openTally(stays);
    for (const stay of stays) sharers.add(stay, 1);
    const shares = stays.map((stay) => {
        const seats = Math.floor(roomSeats / sharers.mostDuring(stay));
        return { seats, wanted: seats + 1, ...stay.slot };
    });
    return growWithinRoom(roomSeats, shares, cycle);
};
