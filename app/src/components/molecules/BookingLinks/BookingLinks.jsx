import { useNavigation } from "@react-navigation/native";
import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { couponStanding } from "@soraseki/domain/couponStanding.js";
import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import SectionCard from "../SectionCard/SectionCard";
import SettingsRow from "../SettingsRow/SettingsRow";

// All but the restaurant's page work from the booking alone: offline, and once it is hidden.
const BookingLinks = ({ booking, now, onCall }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id: bookingId, restaurantId, restaurant, coupon } = booking;
    const offersCoupon =
        coupon && (isUpcoming(booking, now) || couponStanding(coupon, booking, now) === "usable");
    return (
        <SectionCard>
            {offersCoupon && (
                <SettingsRow
                    icon="ticket-outline"
                    title={t("booking.showCoupon")}
                    onPress={() => navigation.navigate("Coupon", { bookingId })}
                />
            )}
            <SettingsRow
                icon="map-outline"
                title={t("booking.map")}
                subtitle={restaurant.address}
                onPress={() => navigation.navigate("Access", { restaurantId, bookingId })}
            />
            <SettingsRow
                icon="call-outline"
                title={t("common.call")}
                subtitle={formatPhone(restaurant.phone)}
                onPress={() => onCall(restaurant.phone)}
            />
            {restaurant.status === "live" && (
                <SettingsRow
                    icon="storefront-outline"
                    title={t("booking.restaurantPage")}
                    onPress={() => navigation.navigate("Restaurant", { restaurantId })}
                />
            )}
        </SectionCard>
    );
};

export default BookingLinks;
