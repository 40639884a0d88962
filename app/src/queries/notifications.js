import { matchQuery, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as api from "../api/notifications";
import { usePushLog } from "../stores/pushLog";
import { BOOKMARKS } from "./bookmarks";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

export const NOTIFICATIONS = [ACCOUNT, "notifications"];
const NEWS = [...NOTIFICATIONS, "news"];

// The notifications that this phone has not yet shown, and the count of all unread ones.
export const useNews = (options) =>
    useAccountQuery({
        queryKey: NEWS,
        queryFn: ({ signal }) => {
            const after = usePushLog.getState().shownUpTo;
            // At first, the newest is enough to tell where the news will start.
            return api.fetchNotifications({ after, limit: after === null ? 1 : undefined, signal });
        },
        ...options,
    });

// A booking has changed, and with it perhaps the lists, the inbox and the points.
export const refreshAfterNews = () =>
    queryClient.invalidateQueries({
        queryKey: [ACCOUNT],
        predicate: (query) =>
            ![NEWS, BOOKMARKS].some((queryKey) => matchQuery({ queryKey }, query)),
    });

const countOf = ({ unreadCount }) => unreadCount;

// The news is polled from the root, so a badge that appears need not ask.
export const useUnreadCount = () => useNews({ select: countOf, refetchOnMount: false }).data ?? 0;

export const useInbox = () => {
    const { i18n } = useTranslation();
    return useAccountPages(paged([...NOTIFICATIONS, i18n.language], api.fetchNotifications));
};

const meta = { refreshes: [NOTIFICATIONS] };

export const useMarkRead = () => useMutation({ mutationFn: api.markRead, meta });

export const useMarkAllRead = () => useMutation({ mutationFn: api.markAllRead, meta });
