import { useTranslation } from "react-i18next";
import { useFormat } from "../../../utils/useFormat";
import { useVisitTime } from "../../../utils/useVisitTime";
import SectionCard from "../SectionCard/SectionCard";
import SettingsRow from "../SettingsRow/SettingsRow";

const EARNS_NOTHING = ["declined", "cancelled", "noShow"];

// What is booked, or about to be. `children` are further rows.
const BookingFacts = ({ booking, title, forStaff, withoutTime, children }) => {
    const { start, partySize, course, coupon, note, status, pointsToEarn } = booking;
    const { t } = useTranslation();
    const format = useFormat();
    const visitTime = useVisitTime();
    const party = format.people(partySize);
    return (
        <SectionCard title={title}>
            {!withoutTime && (
                <SettingsRow icon="calendar-outline" title={visitTime(start)} subtitle={party} />
            )}
            {course ? (
                <SettingsRow
                    icon="restaurant-outline"
                    title={course.name}
                    subtitle={`${format.yen(course.priceYen)} × ${party}`}
                    figure={format.yen(course.priceYen * partySize)}
                />
            ) : (
                <SettingsRow
                    icon="restaurant-outline"
                    title={t("booking.seatOnly")}
                    subtitle={!forStaff && t("booking.seatOnlyPrice")}
                />
            )}
            {coupon && (
                <SettingsRow
                    icon="ticket-outline"
                    title={coupon.title}
                    subtitle={forStaff ? coupon.conditions : t("common.coupon")}
                />
            )}
            {!!note && (
                <SettingsRow icon="create-outline" title={t("booking.note")} subtitle={note} />
            )}
            {!forStaff && pointsToEarn > 0 && !EARNS_NOTHING.includes(status) && (
                <SettingsRow
                    icon="sparkles-outline"
                    title={t("booking.points", { count: pointsToEarn })}
                    subtitle={t(
                        status === "completed" ? "booking.pointsEarned" : "booking.pointsLater",
                    )}
                />
            )}
            {children}
        </SectionCard>
    );
};

export default BookingFacts;
