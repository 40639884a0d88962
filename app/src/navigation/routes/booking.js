import MyBookings from "../../screens/diner/MyBookings";

export default {
    Bookings: { screen: MyBookings, path: "bookings", access: "signedIn" },
};
