import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useBooking, useBookings } from "../../../queries/bookings";
import { useRestaurant } from "../../../queries/restaurants";
import CouponView from "./CouponView";

const loading = <LoadingCards count={1} photo />;

// Working offline is this screen's purpose, and a red warning would only worry the staff.
const withoutWarning = (query) =>
    query.data && query.error?.isOffline ? { data: query.data } : query;

const BookedCoupon = ({ bookingId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useBooking(bookingId);
    if (!query.data && !query.isEnabled) {
        return (
            <EmptyState
                icon="ticket-outline"
                title={t("auth.needed")}
                action={{ title: t("auth.signIn"), onPress: () => navigation.navigate("SignIn") }}
            />
        );
    }
    return (
        <QueryView query={withoutWarning(query)} loading={loading}>
            {(booking) => (
                <CouponView
                    coupon={booking.coupon}
                    restaurant={booking.restaurant}
                    booking={booking}
                />
            )}
        </QueryView>
    );
};

const OfferedCoupon = ({ restaurantId, couponId }) => {
    const query = useRestaurant(restaurantId);
    const offered = query.data?.coupons.find(({ id }) => id === couponId);
    const upcoming = useBookings("upcoming").data?.items;
    // A diner who has attached it already is not asked to book again.
    const booking = offered?.mustMentionAtBooking
        ? upcoming?.find((held) => held.couponId === couponId)
        : undefined;
    if (!offered && query.isFetching) return loading;
    return (
        <QueryView query={withoutWarning(query)}>
            {(restaurant) => (
                <CouponView
                    coupon={booking?.coupon ?? offered}
                    restaurant={restaurant}
                    booking={booking}
                />
            )}
        </QueryView>
    );
};

const Coupon = ({ route: { params } }) => {
    const { t } = useTranslation();
    return (
        <Screen title={t("common.coupon")}>
            {params?.bookingId ? <BookedCoupon {...params} /> : <OfferedCoupon {...params} />}
        </Screen>
    );
};

export default Coupon;
