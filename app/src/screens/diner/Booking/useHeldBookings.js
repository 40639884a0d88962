import { isUpcoming } from "@soraseki/domain/bookingStatus.js";
import { useBookings } from "../../../queries/bookings";
import { useNow } from "../../../stores/clock";

export const useHeldBookings = () => {
    const now = useNow();
    return useBookings("upcoming").data?.items.filter((booking) => isUpcoming(booking, now)) ?? [];
};
