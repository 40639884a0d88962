import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useOpenNotification } from "../hooks/useOpenNotification";
import { useBookings } from "../queries/bookings";
import { refreshAfterNews, useNews } from "../queries/notifications";
import { usePush } from "../services/push";
import { clearPushLog, usePushLog } from "../stores/pushLog";
import { useSession } from "../stores/session";
import { showNews, takeFresh } from "./news";
import { alignReminders } from "./reminders";

const POLL_INTERVAL = 10_000;

let lastTask = Promise.resolve();

// One task at a time, so that a reminder being set cannot outlive a sign-out. A phone with
// notifications switched off refuses them, and the inbox still has them all.
const inTurn = (task) => {
    lastTask = lastTask.then(task).catch(() => {});
};

const useNewsDisplay = (push) => {
    const { data } = useNews({ refetchInterval: POLL_INTERVAL });
    useEffect(() => {
        const fresh = data ? takeFresh(data.items) : [];
        if (fresh.length === 0) return;
        inTurn(() => showNews(push, fresh, data.unreadCount));
        refreshAfterNews();
    }, [push, data]);
};

const useReminders = (push) => {
    const { data, dataUpdatedAt } = useBookings("upcoming");
    const { language } = useTranslation().i18n;
    const hasAsked = usePushLog((log) => log.hasAsked);
    useEffect(() => {
        if (data) inTurn(() => alignReminders(push, data.items));
    }, [push, data, dataUpdatedAt, language, hasAsked]);
};

const useClearingAtSignOut = (push) =>
    useEffect(
        () =>
            useSession.subscribe(({ account }, before) => {
                if (account?.id === before.account?.id) return;
                inTurn(clearPushLog);
                inTurn(push.clear);
            }),
        [push],
    );

// Keeps the phone's notifications in step with the server for as long as the app is open.
export const useNotifications = () => {
    const push = usePush();
    const open = useOpenNotification();
    useNewsDisplay(push);
    useReminders(push);
    useClearingAtSignOut(push);
    useEffect(() => push.onMessage(({ data, tapped }) => tapped && open(data)), [push, open]);
};
