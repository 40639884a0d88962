import { useTranslation } from "react-i18next";
import Notice from "../../../components/molecules/Notice/Notice";
import { chooseJapanTime, useHoursZone } from "../../../stores/hoursZone";
import { useIsAbroad } from "../../../utils/useIsAbroad";

// The phone's clock also decides the cards' "Open now" tags, so the offer stands on every list.
// The way back shows only where the hours filter the list.
const HoursZoneNotice = ({ filtersByHours }) => {
    const { t } = useTranslation();
    const { usesJapanTime } = useHoursZone();
    if (!useIsAbroad() || (usesJapanTime && !filtersByHours)) return null;
    return (
        <Notice
            icon="globe-outline"
            message={t(usesJapanTime ? "search.japanClock" : "search.phoneClock")}
            action={{
                title: t(usesJapanTime ? "search.usePhoneTime" : "search.useJapanTime"),
                onPress: () => chooseJapanTime(!usesJapanTime),
            }}
        />
    );
};

export default HoursZoneNotice;
