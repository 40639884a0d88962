import { formatPhone } from "@soraseki/domain/phone.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import { useSlotCalendar } from "../../../queries/managerSlots";
import { useNow } from "../../../stores/clock";
import { dotted } from "../../../utils/useFormat";

// The parts of a restaurant that its manager fills in: whether each is done, and its row.
export const useParts = (listing, open) => {
    const { t } = useTranslation();
    const today = useNow(diningDayOf);
    const calendar = useSlotCalendar(listing.id).data;
    const daysOnSale = calendar?.days.filter(({ seatsOnSale }) => seatsOnSale > 0).length;

    const part = (name, screen, icon, isDone, summary) => ({
        isDone,
        row: {
            icon,
            title: t(`editors.${name}.title`),
            subtitle: isDone ? summary : t(`editors.${name}.prompt`),
            onPress: () => open(screen),
        },
    });

    const collection = (name, screen, icon) => {
        const count = listing[name].length;
        const hidden = listing[name].filter((item) => item.hidden).length;
        return part(
            name,
            screen,
            icon,
            count > 0,
            dotted(
                t(`editors.${name}.count`, { count }),
                hidden && t("editors.hiddenCount", { count: hidden }),
            ),
        );
    };

    const { phone, onlineBooking, instantBooking, hours, closedDates } = listing;
    const way = (instantBooking && "instant") || (onlineBooking && "onRequest") || "byPhone";
    const openDays = new Set(hours.map(({ weekday }) => weekday)).size;
    const closures = closedDates.filter((date) => date >= today).length;

    return {
        profile: part(
            "profile",
            "ProfileEditor",
            "storefront-outline",
            true,
            dotted(formatPhone(phone), t(`editors.profile.${way}`)),
        ),
        hours: part(
            "hours",
            "HoursEditor",
            "time-outline",
            openDays > 0,
            dotted(
                t("editors.hours.openDays", { count: openDays }),
                closures && t("editors.hours.closures", { count: closures }),
            ),
        ),
        photos: collection("photos", "PhotoManager", "images-outline"),
        // Undefined until the calendar has loaded.
        slots: part(
            "slots",
            "SlotCalendar",
            "calendar-outline",
            calendar && daysOnSale > 0,
            t(`editors.slots.${listing.status === "live" ? "count" : "ready"}`, {
                count: daysOnSale,
            }),
        ),
        courses: collection("courses", "CourseList", "restaurant-outline"),
        coupons: collection("coupons", "CouponList", "ticket-outline"),
    };
};
