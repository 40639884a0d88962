import { useNavigation } from "@react-navigation/native";
import { diningDayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useHeldBookings } from "./useHeldBookings";

const BookedHere = ({ restaurant, date }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    return useHeldBookings()
        .filter(
            ({ restaurantId, start }) =>
                restaurantId === restaurant.id && diningDayOf(Date.parse(start)) === date,
        )
        .map(({ id, start, partySize, status }) => (
            <Notice
                key={id}
                title={t("booking.alreadyHere")}
                message={dotted(
                    format.slotTime(start),
                    format.people(partySize),
                    t(`booking.statuses.${status}`),
                )}
                action={{
                    title: t("booking.view"),
                    onPress: () => navigation.navigate("BookingDetail", { bookingId: id }),
                }}
            />
        ));
};

export default BookedHere;
