import { formatPhone } from "@soraseki/domain/phone.js";
import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useDevice } from "../services/device";
import { showToast } from "../stores/toast";

// Opens the dialer or, on a device without one, copies the number and says so.
export const useCall = () => {
    const { t } = useTranslation();
    const { dial } = useDevice();
    return (phone) =>
        dial(phone).catch(async () => {
            const number = formatPhone(phone);
            await Clipboard.setStringAsync(number);
            showToast(t("common.numberCopied", { number }));
        });
};
