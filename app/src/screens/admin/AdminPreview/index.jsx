import { useAdminRecord } from "../../../queries/admin";
import RestaurantView from "../../shared/RestaurantView/RestaurantView";

const AdminPreview = ({ route }) => (
    <RestaurantView
        query={useAdminRecord("restaurants", route.params.restaurantId, "preview")}
        isPreview
    />
);

export default AdminPreview;
