import { answerDeadline, cancelDeadline, startsClash } from "@soraseki/domain/bookingTerms.js";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardEvents } from "react-native-keyboard-controller";
import Button from "../../../components/atoms/Button/Button";
import BookingFacts from "../../../components/molecules/BookingFacts/BookingFacts";
import CancelTerms from "../../../components/molecules/CancelTerms/CancelTerms";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import PhoneField from "../../../components/molecules/PhoneField/PhoneField";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { useNow } from "../../../stores/clock";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useVisitTime } from "../../../utils/useVisitTime";
import OtherTimes from "./OtherTimes";
import { useHeldBookings } from "./useHeldBookings";
import { useReview } from "./useReview";

// The phone field comes last, which is the part of the sheet that the keyboard takes.
// React Native's own events watch Android's main window, not a modal's.
const useEndAboveKeyboard = () => {
    const scroll = useRef(null);
    useEffect(() => {
        const listener = KeyboardEvents.addListener("keyboardDidShow", () =>
            scroll.current?.scrollToEnd(),
        );
        return () => listener.remove();
    }, []);
    return scroll;
};

const Review = ({ restaurant, draft, slotsQuery, book, onMove, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const visitTime = useVisitTime();
    const now = useNow();
    const scrollRef = useEndAboveKeyboard();
    const { control, submit, busy, error, asksForPhone, isTimeLost } = useReview(draft, book);
    // With no reply yet, a booking in this very slot may be the one just sent.
    const mayBeThisOne = ({ slotId }) => slotId === draft.slotId && (busy || error?.isOffline);
    const clashes = useHeldBookings().filter(
        (held) => startsClash(held.start, draft.start) && !mayBeThisOne(held),
    );

    const stage = restaurant.instantBooking ? "instant" : "request";
    // Warnings go above the details, where they cannot be scrolled past unseen.
    const startsSoon = now > cancelDeadline(draft.start);
    const cancelTerms = !isTimeLost && <CancelTerms start={draft.start} now={now} stage={stage} />;

    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
            {isTimeLost ? (
                <OtherTimes query={slotsQuery} draft={draft} onChoose={onMove} onClose={onClose} />
            ) : (
                <Button title={t(`booking.${stage}.send`)} busy={busy} onPress={submit} />
            )}
        </>
    );

    return (
        <Sheet
            title={t("booking.review")}
            footer={footer}
            scrollRef={scrollRef}
            onClose={() => busy || onClose()}
        >
            {clashes.map((held) => (
                <Notice
                    key={held.id}
                    tone="pending"
                    title={t(
                        held.restaurantId === restaurant.id
                            ? "booking.alreadyHere"
                            : "booking.clash",
                    )}
                    message={dotted(format.name(held.restaurant), format.slotDateTime(held.start))}
                />
            ))}
            {startsSoon && cancelTerms}
            <BookingFacts title={format.name(restaurant)} booking={draft} />
            {!isTimeLost && (
                <Notice
                    icon={restaurant.instantBooking ? "flash" : "hourglass-outline"}
                    title={t(`booking.${stage}.title`)}
                    message={t(`booking.${stage}.message`, {
                        time: visitTime(answerDeadline(draft.start, now)),
                    })}
                />
            )}
            {!startsSoon && cancelTerms}
            {asksForPhone && <PhoneField control={control} hint={t("booking.phoneHint")} />}
        </Sheet>
    );
};

export default Review;
