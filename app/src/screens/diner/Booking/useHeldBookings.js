import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { useBookings } from "../../../queries/bookings";
import { useNow } from "../../../stores/clock";

export const useHeldBookings = () => {
    const now = useNow();
    // The root watches this list, and refreshes it at any news of a booking.
    const { data } = useBookings("upcoming", { refetchOnMount: false });
    return data?.items.filter((booking) => isUpcoming(booking, now)) ?? [];
};
