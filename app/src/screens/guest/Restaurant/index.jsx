import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useRestaurant } from "../../../queries/restaurants";
import RestaurantView from "../../shared/RestaurantView/RestaurantView";

const Restaurant = ({ route }) => {
    const query = useRestaurant(route.params.restaurantId);
    useRefreshOnReturn(query);
    return <RestaurantView query={query} />;
};

export default Restaurant;
