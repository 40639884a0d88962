import Saved from "../../screens/diner/Saved";
import Coupon from "../../screens/guest/Coupon";
import Restaurant from "../../screens/guest/Restaurant";
import RestaurantReports from "../../screens/guest/RestaurantReports";

export default {
    Restaurant: { screen: Restaurant, path: "restaurants/:restaurantId" },
    RestaurantReports: { screen: RestaurantReports, path: "restaurants/:restaurantId/reports" },
    Coupon: { screen: Coupon, path: "coupon" },
    Saved: { screen: Saved, path: "saved" },
};
