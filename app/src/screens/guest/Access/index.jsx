import { useTranslation } from "react-i18next";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useBooking } from "../../../queries/bookings";
import { useRestaurant } from "../../../queries/restaurants";
import { useAccount } from "../../../stores/session";
import Directions from "./Directions";

const loading = <LoadingCards count={1} photo />;

// A booking carries its restaurant, even one that has been hidden since.
const ToBooking = ({ bookingId }) => (
    <QueryView query={useBooking(bookingId)} loading={loading}>
        {({ restaurant }) => <Directions restaurant={restaurant} />}
    </QueryView>
);

const ToRestaurant = ({ restaurantId }) => (
    <QueryView query={useRestaurant(restaurantId)} loading={loading}>
        {(restaurant) => <Directions restaurant={restaurant} />}
    </QueryView>
);

const Access = ({ route: { params } }) => {
    const { t } = useTranslation();
    const Source = useAccount() && params.bookingId ? ToBooking : ToRestaurant;
    return (
        <Screen title={t("restaurant.access")}>
            <Source {...params} />
        </Screen>
    );
};

export default Access;
