import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useMarkRead } from "../queries/notifications";

const destinationOf = ({ audience, bookingId, restaurantId, day }) => {
    if (audience === "manager") return ["IncomingBookings", { restaurantId, date: day, bookingId }];
    return bookingId ? ["BookingDetail", { bookingId }] : ["Inbox"];
};

// The phone's own reminders and summaries have no `id`, since the server does not know them.
export const useOpenNotification = () => {
    const navigation = useNavigation();
    const { mutate: markRead } = useMarkRead();
    return useCallback(
        (notification) => {
            if (notification.id && !notification.read) markRead(notification.id);
            navigation.navigate(...destinationOf(notification));
        },
        [navigation, markRead],
    );
};
