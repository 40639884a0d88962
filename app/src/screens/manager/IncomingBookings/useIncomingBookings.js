import { useIsFocused, useNavigation } from "@react-navigation/native";
import { calendarDate } from "@soraseki/domain/schemas/fields.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDaySheet, useRequests, useUnmarked } from "../../../queries/incoming";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";

const sectionRows = (name, title, { data }) => [
    { id: name, kind: "label", title },
    ...(data?.items ?? []).map((booking) => ({
        id: `${name}-${booking.id}`,
        kind: "booking",
        booking,
    })),
];

// Three lists as the rows of one, since only one can be recycled as it scrolls.
export const useIncomingBookings = ({ restaurantId, date: askedDate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const isInView = useIsFocused();
    const today = useNow(diningDayOf);
    const date = calendarDate.safeParse(askedDate).data ?? today;
    const requests = useRequests(restaurantId, isInView);
    const unmarked = useUnmarked(restaurantId, isInView);
    const sheet = useDaySheet(restaurantId, date, isInView);
    const [question, ask] = useState(null);

    const toDoRows = (name, query) => {
        if (!query.data?.items.length) return [];
        const more = {
            id: `${name}-more`,
            kind: "more",
            title: t("incoming.showMore", { count: query.data.total - query.data.items.length }),
            busy: query.isFetchingNextPage,
            onPress: query.fetchNextPage,
        };
        return sectionRows(name, t(`incoming.${name}`), query).concat(
            query.hasNextPage ? more : [],
        );
    };

    return {
        date,
        today,
        sheet,
        waiting: requests.data?.total,
        rows: [
            ...toDoRows("requests", requests),
            ...(date === today ? toDoRows("unmarked", unmarked) : []),
            ...sectionRows("sheet", date === today ? t("common.today") : format.date(date), sheet),
            ...(sheet.data?.items.length === 0 ? [{ id: "empty", kind: "empty" }] : []),
        ],
        sideError: !sheet.error && (requests.error ?? unmarked.error),
        refresh: () => Promise.all([requests, unmarked, sheet].map((query) => query.refetch())),
        open: useCallback((bookingId) => navigation.setParams({ bookingId }), [navigation]),
        question,
        ask,
    };
};
