import { slotWindows } from "@soraseki/domain/search.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/atoms/Chip/Chip";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useDevice } from "../../../services/device";
import { useNow } from "../../../stores/clock";
import { dotted } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";
import OneOf from "../../../components/molecules/OneOf/OneOf";

const MEALTIMES = ["12:00", "13:00", "18:00", "19:00", "20:00", "21:00", "22:00", "00:00"];

const TimeChoice = ({ filters: { date, time }, onChange }) => {
    const { t } = useTranslation();
    const { DateTimePicker } = useDevice();
    const isAbroad = useIsAbroad();
    const [picking, setPicking] = useState(false);
    const now = useNow();
    const day = date ?? "today";
    const ahead = MEALTIMES.filter(
        (mealtime) => slotWindows({ date: day, time: mealtime }, now).length > 0,
    );
    const pick = (picked) => onChange({ time: picked, date: picked ? day : date });

    return (
        <Stack gap={2}>
            <OneOf
                label={t("search.time")}
                options={[...new Set([null, ...ahead, time])]}
                value={time}
                titleOf={(option) => option ?? t("search.anyTime")}
                onPick={pick}
            >
                <Chip
                    icon="time-outline"
                    title={t("search.otherTime")}
                    onPress={() => setPicking(true)}
                />
            </OneOf>
            <Text variant="caption">
                {dotted(isAbroad && t("common.japanTime"), t("search.timeHint"))}
            </Text>
            {picking && (
                <DateTimePicker
                    mode="time"
                    title={t("search.time")}
                    value={time ?? "19:00"}
                    onPick={pick}
                    onClose={() => setPicking(false)}
                />
            )}
        </Stack>
    );
};

export default TimeChoice;
