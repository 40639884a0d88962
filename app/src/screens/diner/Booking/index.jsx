import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useCall } from "../../../hooks/useCall";
import { useRestaurant } from "../../../queries/restaurants";
import { useFormat } from "../../../utils/useFormat";
import BookingForm from "./BookingForm";

const Booking = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const call = useCall();
    const query = useRestaurant(params.restaurantId);
    const isWithdrawn = query.error?.status === 404 || query.data?.status === "hidden";

    const wayToBook = (restaurant) =>
        restaurant.onlineBooking ? (
            <BookingForm key={JSON.stringify(params)} restaurant={restaurant} preset={params} />
        ) : (
            <EmptyState
                icon="call-outline"
                title={t("booking.phoneOnly")}
                message={t("booking.phoneOnlyMessage")}
                action={{
                    title: t("booking.callRestaurant"),
                    onPress: () => call(restaurant.phone),
                }}
            />
        );

    return (
        <Screen title={query.data ? format.name(query.data) : t("booking.title")}>
            {isWithdrawn ? (
                <EmptyState
                    icon="storefront-outline"
                    title={t("booking.notLive")}
                    message={t("booking.notLiveMessage")}
                    action={{
                        title: t("booking.findTable"),
                        onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
                    }}
                />
            ) : (
                // Once the form is up, it reports a lost connection itself.
                <QueryView query={query.data ? { data: query.data } : query}>{wayToBook}</QueryView>
            )}
        </Screen>
    );
};

export default Booking;
