import { useIsFocused } from "@react-navigation/native";
import { couponFits, courseFits } from "@soraseki/domain/bookingTerms.js";
import { pointsFor } from "@soraseki/domain/points.js";
import * as fields from "@soraseki/domain/schemas/fields.js";
import { daysForParty } from "@soraseki/domain/seatings.js";
import { japanDate, japanInstant } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useDays, useSlots } from "../../../queries/slots";
import { useNow } from "../../../stores/clock";
import { useUser } from "../../../stores/session";

const USUAL_PARTY = 2;
const REFRESH_INTERVAL = 30_000;

const isOpen = ({ status }) => status === "open";

// A link may hold anything, so what does not parse is left for the diner to choose.
const choicesFrom = ({ date, slotId, party, courseId, couponId }) => ({
    date: fields.calendarDate.safeParse(date).data,
    partySize: fields.partySize.safeParse(party).data ?? USUAL_PARTY,
    slotId,
    courseId,
    couponId,
});

const obstacleTo = ({ slotId, partySize, course, coupon }, slot) => {
    if (!slot) return slotId ? "timeLost" : "time";
    if (slot.seatsLeft < partySize) return slot.seatsLeft === 0 ? "timeLost" : "seats";
    if (course && !courseFits(course, partySize)) return "course";
    if (coupon && !couponFits(coupon, slot.start)) return "coupon";
    return null;
};

// What the diner has chosen so far. A choice that stops fitting is kept and named as the
// `obstacle`, never dropped unseen.
export const useDraft = (restaurant, preset) => {
    const [choices, setChoices] = useState(() => choicesFrom(preset));
    const { slotId, partySize, courseId, couponId } = choices;
    const today = useNow(japanDate);
    const isOwner = useUser()?.id === restaurant.managerId;
    const whileInView = { enabled: useIsFocused(), refetchInterval: REFRESH_INTERVAL };

    const daysQuery = useDays(restaurant.id, whileInView);
    const days = daysForParty(daysQuery.data?.items ?? [], today, partySize);
    if (!choices.date && daysQuery.data)
        setChoices({ ...choices, date: days.find(isOpen)?.date ?? today });
    const date = choices.date > today ? choices.date : today;

    const slotsQuery = useSlots(restaurant.id, date, whileInView);
    const slot = slotsQuery.data?.items.find(({ id }) => id === slotId);

    const draft = {
        slotId,
        partySize,
        start: slot?.start,
        course: restaurant.courses.find(({ id }) => id === courseId),
        coupon: restaurant.coupons.find(({ id }) => id === couponId),
        pointsToEarn: isOwner ? 0 : pointsFor(partySize),
    };
    const otherDays = days.filter((day) => isOpen(day) && day.date !== date);

    return {
        draft,
        date,
        visit: draft.start ?? japanInstant(date),
        days,
        nextOpenDate: (otherDays.find((day) => day.date > date) ?? otherDays.at(-1))?.date,
        daysQuery,
        slotsQuery,
        obstacle: slotsQuery.data ? obstacleTo(draft, slot) : "time",
        choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    };
};
