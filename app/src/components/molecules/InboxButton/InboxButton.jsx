import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import RoundButton from "../../atoms/RoundButton/RoundButton";

const InboxButton = ({ unreadCount: count }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RoundButton
            icon="notifications-outline"
            badge={count}
            label={t(count > 0 ? "notifications.titleWithUnread" : "notifications.title", {
                count,
            })}
            onPress={() => navigation.navigate("Inbox")}
        />
    );
};

export default InboxButton;
