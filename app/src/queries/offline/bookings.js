import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { currentTime } from "../../stores/clock";

export const keptBooking = ({ bookings }, id) => bookings.find((booking) => booking.id === id);

export const keptBookings = ({ bookings }, when) => {
    const now = currentTime();
    const wantsUpcoming = when === "upcoming";
    const items = bookings.filter((booking) => isUpcoming(booking, now) === wantsUpcoming);
    return { items: wantsUpcoming ? items.reverse() : items };
};
