import CouponEditor from "../../screens/manager/CouponEditor";
import CouponList from "../../screens/manager/CouponList";
import CourseEditor from "../../screens/manager/CourseEditor";
import CourseList from "../../screens/manager/CourseList";
import HoursEditor from "../../screens/manager/HoursEditor";
import IncomingBookings from "../../screens/manager/IncomingBookings";
import ManagerDashboard from "../../screens/manager/ManagerDashboard";
import NewRestaurant from "../../screens/manager/NewRestaurant";
import PhotoManager from "../../screens/manager/PhotoManager";
import ProfileEditor from "../../screens/manager/ProfileEditor";
import RedeemVoucher from "../../screens/manager/RedeemVoucher";
import RestaurantPreview from "../../screens/manager/RestaurantPreview";
import SlotCalendar from "../../screens/manager/SlotCalendar";
import SlotDay from "../../screens/manager/SlotDay";
import SlotPattern from "../../screens/manager/SlotPattern";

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
    IncomingBookings: ofRestaurant(IncomingBookings, "bookings"),
    RedeemVoucher: ofRestaurant(RedeemVoucher, "redeem"),
    SlotCalendar: ofRestaurant(SlotCalendar, "slots"),
    SlotDay: ofRestaurant(SlotDay, "slots/:date"),
    SlotPattern: ofRestaurant(SlotPattern, "slot-pattern"),
};
