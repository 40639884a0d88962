import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../stores/toast";

export const useLeaveSaved = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return () => {
        showToast(t("common.saved"));
        // The manager may have gone back already, while a slow save was under way.
        if (navigation.isFocused()) navigation.goBack();
    };
};
