import { usePreview } from "../../../queries/listings";
import RestaurantView from "../../shared/RestaurantView/RestaurantView";

const RestaurantPreview = ({ route }) => (
    <RestaurantView query={usePreview(route.params.restaurantId)} isPreview />
);

export default RestaurantPreview;
