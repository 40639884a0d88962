import { useTranslation } from "react-i18next";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import Screen from "../../../components/molecules/Screen/Screen";
import { useOpenNotification } from "../../../hooks/useOpenNotification";
import { useInbox, useMarkAllRead } from "../../../queries/notifications";
import { showToast } from "../../../stores/toast";
import NotificationCard from "./NotificationCard";

const Inbox = () => {
    const { t } = useTranslation();
    const inbox = useInbox();
    const open = useOpenNotification();
    const markAllRead = useMarkAllRead();
    // Only up to the newest in view: one that has arrived since stays unread.
    const markAll = () =>
        markAllRead.mutate(inbox.data.items[0].id, {
            onError: ({ message }) => showToast(message),
        });
    return (
        <Screen
            title={t("notifications.title")}
            action={
                inbox.data?.unreadCount > 0 && (
                    <RoundButton
                        icon="checkmark-done"
                        label={t("notifications.markAllRead")}
                        onPress={markAll}
                    />
                )
            }
        >
            <PagedList
                query={inbox}
                numColumns={1}
                renderItem={(item) => (
                    <NotificationCard notification={item} onPress={() => open(item)} />
                )}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title={t("notifications.empty")}
                        message={t("notifications.emptyMessage")}
                    />
                }
            />
        </Screen>
    );
};

export default Inbox;
