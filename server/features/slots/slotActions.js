import { LIMITS } from "@soraseki/domain/limits.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { found } from "../../http/refusal.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { fitsRoom, takeOverDay } from "./fillActions.js";
import { markEdited } from "./daySql.js";
import { roomIsFull, seatsAlreadyTaken, slotIsBooked, tooManySeats } from "./refusals.js";
import * as sql from "./sql.js";
import { inSlotBatch } from "./summarySql.js";

const findSlot = ({ db, clock }, id) => sql.findSlot(db, { id, now: clock.now() });

const checkSeats = (slot, seats) => {
    if (seats < slot.seatsTaken) throw seatsAlreadyTaken(slot);
    if (seats > LIMITS.slotSeats) throw tooManySeats();
};

export const addSlots = (context, { id: restaurantId }, slots) =>
    inSlotBatch(context.db, () => {
        const rows = slots.map((slot) => ({ ...slot, restaurantId, day: diningDayOf(slot.start) }));
        for (const day of new Set(rows.map((row) => row.day))) {
            takeOverDay(context, restaurantId, day);
        }
        const ids = rows.map((row) => {
            const seatsTaken = sql.seatsTakenAt(context.db, row) ?? 0;
            checkSeats({ ...row, seatsTaken }, row.seatsTotal);
            return sql.putSlotByHand(context.db, row);
        });
        return ids.map((id) => findSlot(context, id));
    });

const editSlot = (context, manager, id, edit) =>
    inTransaction(context.db, () => {
        const slot = found(findSlot(context, id));
        ownedRestaurant(context.db, manager, slot.restaurantId);
        markEdited(context.db, slot);
        edit(slot);
        return findSlot(context, id);
    });

const setSeats = (db, slot, seats) => {
    checkSeats(slot, seats);
    sql.setSeats(db, { id: slot.id, seats });
};

export const changeSlot = (context, manager, id, { seatsTotal, stopped }) =>
    editSlot(context, manager, id, (slot) => {
        setSeats(context.db, slot, seatsTotal ?? slot.seatsTotal);
        sql.setStopped(context.db, { id: slot.id, stopped: Number(stopped ?? slot.stopped) });
    });

// Relative, so that taps from any number of phones add up in whatever order they arrive.
export const adjustSeats = (context, manager, id, { change }) =>
    editSlot(context, manager, id, (slot) => {
        if (change > 0 && !fitsRoom(context, slot, change)) throw roomIsFull();
        setSeats(context.db, slot, slot.seatsTotal + change);
    });

export const removeSlot = (context, manager, id) =>
    editSlot(context, manager, id, (slot) => {
        if (slot.booked) throw slotIsBooked();
        sql.removeListed(context.db, { ids: JSON.stringify([slot.id]), now: context.clock.now() });
    });
