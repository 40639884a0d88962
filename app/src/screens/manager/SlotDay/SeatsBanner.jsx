import { bookableWindow } from "@soraseki/domain/bookable.js";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { useNow } from "../../../stores/clock";
import { dotted } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";

const sumOf = (slots, figure) => slots.reduce((sum, slot) => sum + slot[figure], 0);

const SeatsBanner = ({ day: { closed, slots } }) => {
    const { t } = useTranslation();
    const isAbroad = useIsAbroad();
    const now = useNow();
    const onSale = slots.filter(
        (slot) => slot.onSale && Date.parse(slot.start) >= bookableWindow(now).earliest,
    );

    return (
        <Banner
            icon={closed ? "moon" : "restaurant"}
            heading={t(closed ? "slots.nothingOnSale" : "slots.stillOnSale")}
            figure={
                closed
                    ? t("slots.dayStates.closed")
                    : t("slots.seats", { count: sumOf(onSale, "seatsLeft") })
            }
            caption={dotted(
                t("slots.slots", { count: slots.length }),
                t("slots.booked", { count: sumOf(slots, "seatsTaken") }),
                isAbroad && t("common.japanTime"),
            )}
        />
    );
};

export default SeatsBanner;
