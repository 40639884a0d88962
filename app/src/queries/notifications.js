import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import * as api from "../api/notifications";
import { usePushLog } from "../stores/pushLog";
import { paged } from "./paged";
import { queryClient } from "./queryClient";
import { ACCOUNT, useAccountPages, useAccountQuery } from "./session";

const NOTIFICATIONS = [ACCOUNT, "notifications"];

// The notifications that this phone has not yet shown, and the count of all unread ones.
export const useNews = (options) =>
    useAccountQuery({
        queryKey: [...NOTIFICATIONS, "news"],
        queryFn: ({ signal }) =>
            api.fetchNotifications({ after: usePushLog.getState().shownUpTo, signal }),
        ...options,
    });

// A booking has changed, and with it perhaps the lists, the inbox and the points.
export const refreshAfterNews = () => queryClient.invalidateQueries({ queryKey: [ACCOUNT] });

const countOf = ({ unreadCount }) => unreadCount;

export const useUnreadCount = () => useNews({ select: countOf }).data ?? 0;

export const useInbox = () => {
    const { i18n } = useTranslation();
    return useAccountPages(paged([...NOTIFICATIONS, i18n.language], api.fetchNotifications));
};

const meta = { refreshes: [NOTIFICATIONS] };

export const useMarkRead = () => useMutation({ mutationFn: api.markRead, meta });

export const useMarkAllRead = () => useMutation({ mutationFn: api.markAllRead, meta });
