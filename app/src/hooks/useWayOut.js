import { whyNotAllowed } from "@soraseki/domain/bookingStatus.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCancelBooking } from "../queries/bookings";
import { useNow } from "../stores/clock";
import { showToast } from "../stores/toast";
import { dotted, useFormat } from "../utils/useFormat";
import { useCall } from "./useCall";

const wordsFor = ({ status }) => `booking.${status === "requested" ? "withdraw" : "cancel"}`;

export const useIsTooLateToCancel = (booking) =>
    useNow((now) => whyNotAllowed("dinerCancel", booking, now) !== null);

// How a diner gets out of a booking: by cancelling or, once it is too late for that, by calling.
// `buttonFor(booking, isTooLate)` gives a Button's props, and `dialog` a ConfirmDialog's.
export const useWayOut = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const call = useCall();
    const cancel = useCancelBooking();
    const [leaving, setLeaving] = useState(null);

    const close = () => {
        setLeaving(null);
        cancel.reset();
    };

    const buttonFor = (booking, isTooLate) =>
        isTooLate
            ? {
                  kind: "outline",
                  icon: "call-outline",
                  title: t("common.call"),
                  label: t("booking.callRestaurant"),
                  onPress: () => call(booking.restaurant.phone),
              }
            : {
                  kind: "dangerOutline",
                  title: t(`${wordsFor(booking)}.short`),
                  label: t(`${wordsFor(booking)}.action`),
                  onPress: () => setLeaving(booking),
              };

    const dialogFor = ({ id, restaurant, start, partySize }, words) => ({
        danger: true,
        icon: "calendar-clear-outline",
        title: t(`${words}.question`),
        message: `${format.name(restaurant)}\n${dotted(format.slotDateTime(start), format.people(partySize))}`,
        cancelTitle: t("booking.keep"),
        confirmTitle: t(`${words}.yes`),
        busy: cancel.isPending,
        error: cancel.error,
        onClose: () => cancel.isPending || close(),
        onConfirm: () =>
            cancel.mutate(id, {
                onSuccess: () => {
                    close();
                    showToast(t(`${words}.done`));
                },
            }),
    });

    return { buttonFor, dialog: leaving && dialogFor(leaving, wordsFor(leaving)) };
};
