import { useMutation } from "@tanstack/react-query";
import * as api from "../api/managerSlots";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountQuery } from "./session";

const MANAGER_SLOTS = [ACCOUNT, "managerSlots"];
const SEAT_TAPS = { mutationKey: ["seatTaps"] };

const dayKey = (restaurantId, date) => [...MANAGER_SLOTS, restaurantId, date];

export const useSlotCalendar = (restaurantId) =>
    useAccountQuery({
        queryKey: [...MANAGER_SLOTS, restaurantId],
        queryFn: () => api.fetchCalendar(restaurantId),
    });

// A manager answers the phone with this on screen, so it keeps up with online bookings.
export const useSlotDay = (restaurantId, date) =>
    useAccountQuery({
        queryKey: dayKey(restaurantId, date),
        queryFn: () => api.fetchDay(restaurantId, date),
        refetchInterval: 15_000,
    });

export const useSavePattern = (restaurantId) =>
    useMutation({ mutationFn: (pattern) => api.savePattern(restaurantId, pattern) });

export const useDeletePattern = (restaurantId) =>
    useMutation({ mutationFn: () => api.deletePattern(restaurantId) });

const useDayMutation = (restaurantId, mutationFn) =>
    useMutation({
        mutationFn,
        onSuccess: (day) => queryClient.setQueryData(dayKey(restaurantId, day.date), day),
    });

export const useChangeDay = (restaurantId, date) =>
    useDayMutation(restaurantId, (changes) => api.changeDay(restaurantId, date, changes));

export const useResetDay = (restaurantId, date) =>
    useDayMutation(restaurantId, () => api.resetDay(restaurantId, date));

export const useAddSlot = (restaurantId) =>
    useMutation({ mutationFn: (slot) => api.addSlot(restaurantId, slot) });

export const useChangeSlot = ({ id }) =>
    useMutation({ mutationFn: (changes) => api.changeSlot(id, changes) });

export const useRemoveSlot = ({ id }) => useMutation({ mutationFn: () => api.removeSlot(id) });

const withSeatsChanged = (slot, change) => ({
    ...slot,
    seatsTotal: slot.seatsTotal + change,
    seatsLeft: slot.seatsLeft + change,
});

// Each tap shows at once and is sent, in turn, as a change and not a total, so none is lost.
// The server's own figures are read again after the last one.
export const useAdjustSeats = ({ id, restaurantId, day: date }, onFailure) => {
    const queryKey = dayKey(restaurantId, date);
    const show = (change) =>
        queryClient.setQueryData(
            queryKey,
            (day) =>
                day && {
                    ...day,
                    slots: day.slots.map((slot) =>
                        slot.id === id ? withSeatsChanged(slot, change) : slot,
                    ),
                },
        );

    return useMutation({
        ...SEAT_TAPS,
        scope: { id: `seats of ${id}` },
        meta: { refreshes: [] },
        mutationFn: (change) => api.adjustSeats(id, change),
        onMutate: async (change) => {
            await queryClient.cancelQueries({ queryKey });
            show(change);
        },
        onError: (error, change) => {
            show(-change);
            onFailure(error);
        },
        onSettled: () => {
            if (queryClient.isMutating(SEAT_TAPS) === 1)
                queryClient.invalidateQueries({ queryKey: MANAGER_SLOTS });
        },
    });
};
