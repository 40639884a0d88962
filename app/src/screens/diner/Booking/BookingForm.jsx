import { LIMITS } from "@soraseki/domain/limits.js";
import { bookingSchema } from "@soraseki/domain/schemas/bookings.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Row from "../../../components/atoms/Row/Row";
import Stepper from "../../../components/atoms/Stepper/Stepper";
import Text from "../../../components/atoms/Text/Text";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import UnsavedGuard from "../../../components/molecules/UnsavedGuard/UnsavedGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSignInFirst } from "../../../hooks/useSignInFirst";
import { useBook } from "../../../queries/bookings";
import BookedHere from "./BookedHere";
import CouponChoice from "./CouponChoice";
import DateStrip from "./DateStrip";
import DraftSummary from "./DraftSummary";
import Menu from "./Menu";
import NoRoom from "./NoRoom";
import NoteRow from "./NoteRow";
import Review from "./Review";
import Times from "./Times";
import { useDraft } from "./useDraft";

const noteSchema = bookingSchema.pick({ note: true });

const BookingForm = ({ restaurant, preset }) => {
    const { t } = useTranslation();
    const signInFirst = useSignInFirst();
    const book = useBook();
    const { draft, date, visit, days, nextOpenDate, daysQuery, slotsQuery, obstacle, choose } =
        useDraft(restaurant, preset);
    // A copy, so that Retry sends the same again even if a reply that was lost took the last seats.
    const [reviewed, setReviewed] = useState(null);
    const { control, submit } = useSchemaForm(noteSchema, {
        defaultValues: { note: "" },
        onSubmit: ({ note }) => {
            Keyboard.dismiss();
            signInFirst(() => setReviewed({ ...draft, note }));
        },
    });

    const chooseDate = (day) => day !== date && choose({ date: day, slotId: undefined });
    const moveReviewTo = ({ id: slotId, start }) => {
        choose({ slotId });
        setReviewed({ ...reviewed, slotId, start });
    };
    const availability = {
        data: daysQuery.data,
        error: daysQuery.error ?? slotsQuery.error,
        refetch: () => [daysQuery, slotsQuery].forEach((query) => query.refetch()),
    };

    const form = () => (
        <Page
            gap={14}
            footer={<DraftSummary draft={draft} obstacle={obstacle} onReview={submit} />}
        >
            <DateStrip days={days} date={date} onChoose={chooseDate} />
            <Row>
                <Text variant="label" fill>
                    {t("common.partySize")}
                </Text>
                <Stepper
                    label={t("common.partySize")}
                    value={draft.partySize}
                    max={LIMITS.party}
                    onChange={(partySize) => choose({ partySize })}
                />
            </Row>
            <BookedHere restaurant={restaurant} date={date} />
            <NoRoom
                status={days.find((day) => day.date === date)?.status ?? "noSlots"}
                partySize={draft.partySize}
                phone={restaurant.phone}
                nextOpenDate={nextOpenDate}
                onChoose={chooseDate}
            />
            <Times query={slotsQuery} draft={draft} onChoose={({ id }) => choose({ slotId: id })} />
            <Menu
                courses={restaurant.courses}
                draft={draft}
                onChoose={(courseId) => choose({ courseId })}
            />
            <SectionCard>
                {restaurant.coupons.length > 0 && (
                    <CouponChoice
                        coupons={restaurant.coupons}
                        attached={draft.coupon}
                        visit={visit}
                        onChoose={(couponId) => choose({ couponId })}
                    />
                )}
                <NoteRow control={control} />
            </SectionCard>
        </Page>
    );

    return (
        <>
            <QueryView query={availability}>{form}</QueryView>
            {reviewed ? (
                <Review
                    restaurant={restaurant}
                    draft={reviewed}
                    slotsQuery={slotsQuery}
                    book={book}
                    onMove={moveReviewTo}
                    onClose={() => setReviewed(null)}
                />
            ) : (
                <UnsavedGuard control={control} />
            )}
        </>
    );
};

export default BookingForm;
