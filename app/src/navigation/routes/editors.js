import CouponEditor from "../../screens/manager/CouponEditor";
import CouponList from "../../screens/manager/CouponList";
import CourseEditor from "../../screens/manager/CourseEditor";
import CourseList from "../../screens/manager/CourseList";
import HoursEditor from "../../screens/manager/HoursEditor";
import ManagerDashboard from "../../screens/manager/ManagerDashboard";
import NewRestaurant from "../../screens/manager/NewRestaurant";
import PhotoManager from "../../screens/manager/PhotoManager";
import ProfileEditor from "../../screens/manager/ProfileEditor";
import RestaurantPreview from "../../screens/manager/RestaurantPreview";

const ofRestaurant = (screen, path) => ({
    screen,
    path: `manager/restaurants/:restaurantId/${path}`,
    access: "manager",
});

export default {
    ManagerDashboard: { screen: ManagerDashboard, path: "manager", access: "manager" },
    NewRestaurant: { screen: NewRestaurant, path: "manager/new", access: "manager" },
    ProfileEditor: ofRestaurant(ProfileEditor, "profile"),
    HoursEditor: ofRestaurant(HoursEditor, "hours"),
    PhotoManager: ofRestaurant(PhotoManager, "photos"),
    CourseList: ofRestaurant(CourseList, "courses"),
    CourseEditor: ofRestaurant(CourseEditor, "courses/edit"),
    CouponList: ofRestaurant(CouponList, "coupons"),
    CouponEditor: ofRestaurant(CouponEditor, "coupons/edit"),
    RestaurantPreview: ofRestaurant(RestaurantPreview, "preview"),
};
