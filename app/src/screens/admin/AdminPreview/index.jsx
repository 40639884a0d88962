import { useAdminRecord } from "../../../queries/admin";
import RestaurantView from "../../guest/Restaurant/RestaurantView";

const AdminPreview = ({ route }) => (
    <RestaurantView
        query={useAdminRecord("restaurants", route.params.restaurantId, "preview")}
        isPreview
    />
);

export default AdminPreview;
