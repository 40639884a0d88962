import Booking from "../../screens/diner/Booking";
import BookingDetail from "../../screens/diner/BookingDetail";
import Confirmation from "../../screens/diner/Confirmation";
import Inbox from "../../screens/diner/Inbox";
import MyBookings from "../../screens/diner/MyBookings";

export default {
    // Open to guests, who sign in on the way to the review.
    Booking: { screen: Booking, path: "restaurants/:restaurantId/book" },
    Bookings: { screen: MyBookings, path: "bookings", access: "signedIn" },
    BookingDetail: { screen: BookingDetail, path: "bookings/:bookingId", access: "signedIn" },
    Confirmation: { screen: Confirmation, path: "bookings/:bookingId/sent", access: "signedIn" },
    Inbox: { screen: Inbox, path: "notifications", access: "signedIn" },
};
