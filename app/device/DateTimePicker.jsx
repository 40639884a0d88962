import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { JAPAN_ZONE, japanDate, japanInstant, japanTime } from "@soraseki/domain/time.js";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Button from "../src/components/atoms/Button/Button";
import Sheet from "../src/components/molecules/Sheet/Sheet";
import { palette } from "../src/theme";

const MODES = {
    date: { toDate: (date) => new Date(japanInstant(date, "12:00")), toText: japanDate },
    time: { toDate: (time) => new Date(japanInstant("2000-01-01", time)), toText: japanTime },
};

const nativeOptions = ({ mode, value, min, max }, onValue) => ({
    mode,
    value: MODES[mode].toDate(value),
    minimumDate: min && MODES[mode].toDate(min),
    maximumDate: max && MODES[mode].toDate(max),
    timeZoneName: JAPAN_ZONE,
    onValueChange: (event, date) => onValue(MODES[mode].toText(date.getTime())),
});

// The component form would reopen its dialog at every render.
const AndroidDialog = ({ onPick, onClose, ...choice }) => {
    const open = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...nativeOptions(choice, (value) => {
                onPick(value);
                onClose();
            }),
            is24Hour: true,
            onDismiss: onClose,
            onError: onClose,
        }),
    );
    useEffect(() => {
        open();
    }, []);
    return null;
};

const IosSheet = ({ title, onPick, onClose, ...choice }) => {
    const { t, i18n } = useTranslation();
    const [value, setValue] = useState(choice.value);
    const finish = () => {
        onPick(value);
        onClose();
    };
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button title={t("common.done")} onPress={finish} />}
        >
            <NativePicker
                {...nativeOptions({ ...choice, value }, setValue)}
                display={choice.mode === "date" ? "inline" : "spinner"}
                locale={i18n.language}
                themeVariant="light"
                accentColor={palette.action}
                style={{ alignSelf: "center" }}
            />
        </Sheet>
    );
};

export default Platform.OS === "android" ? AndroidDialog : IosSheet;
