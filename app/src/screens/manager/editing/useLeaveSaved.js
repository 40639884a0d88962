import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../stores/toast";

// What follows a save: a toast, and then `leave`, or else Back.
export const useLeaveSaved = ({ message = "common.saved", leave } = {}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (saved) => {
        showToast(t(message));
        // The manager may have gone back already, while a slow save was under way.
        if (!navigation.isFocused()) return;
        if (leave) leave(saved);
        else navigation.goBack();
    };
};
