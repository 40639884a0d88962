import { LIMITS } from "@soraseki/domain/limits.js";
import { addDays, japanDate, weekdayOf } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { useDevice } from "../../../services/device";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";
import { useFilterWords } from "../../../hooks/useFilterWords";

const DAYS_SHOWN = 6;

const DayChoice = ({ filters: { date }, onChange }) => {
    const { t } = useTranslation();
    const { DateTimePicker } = useDevice();
    const format = useFormat();
    const words = useFilterWords();
    const [picking, setPicking] = useState(false);
    const today = useNow(japanDate);
    const days = Array.from({ length: DAYS_SHOWN }, (_, ahead) => addDays(today, ahead));
    const chosenDay = date === "today" ? today : date;
    const isLater = chosenDay > days.at(-1);
    const filterFor = (day) => (day === today ? "today" : day);

    return (
        <Row gap={4} wrap align="stretch" role="radiogroup" aria-label={t("search.date")}>
            <ChoiceTile
                icon="infinite-outline"
                caption={t("search.anyDate")}
                chosen={!date}
                onPress={() => onChange({ date: null, time: null })}
                style={styles.day}
            />
            {days.map((day) => (
                <ChoiceTile
                    key={day}
                    label={words.date(filterFor(day))}
                    title={Number(day.slice(-2))}
                    caption={day === today ? t("common.today") : format.weekday(weekdayOf(day))}
                    chosen={day === chosenDay}
                    onPress={() => onChange({ date: filterFor(day) })}
                    style={styles.day}
                />
            ))}
            <ChoiceTile
                icon="calendar-outline"
                caption={isLater ? format.shortDate(date) : t("search.otherDate")}
                chosen={isLater}
                onPress={() => setPicking(true)}
                style={styles.day}
            />
            {picking && (
                <DateTimePicker
                    mode="date"
                    title={t("search.date")}
                    value={chosenDay ?? today}
                    min={today}
                    max={addDays(today, LIMITS.daysAhead)}
                    onPick={(day) => onChange({ date: filterFor(day) })}
                    onClose={() => setPicking(false)}
                />
            )}
        </Row>
    );
};

export default DayChoice;
