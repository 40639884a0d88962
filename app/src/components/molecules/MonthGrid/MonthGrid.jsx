import { addDays, weekdayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat, WEEKDAYS } from "../../../utils/useFormat";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

const monthOf = (date) => date.slice(0, 7);

// `month` is "YYYY-MM"; the dates `min` and `max` bound the months that can be turned to.
const MonthGrid = ({ month, min, max, onMonthChange, renderDay }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const first = `${month}-01`;
    const dates = Array.from({ length: 31 }, (_, day) => addDays(first, day)).filter(
        (date) => monthOf(date) === month,
    );
    return (
        <Stack gap={4}>
            <Row>
                <RoundButton
                    on="card"
                    repeats
                    icon="chevron-back"
                    label={t("common.previousMonth")}
                    disabled={min >= first}
                    onPress={() => onMonthChange(monthOf(addDays(first, -1)))}
                />
                <Text variant="title" centred fill>
                    {format.month(first)}
                </Text>
                <RoundButton
                    on="card"
                    repeats
                    icon="chevron-forward"
                    label={t("common.nextMonth")}
                    disabled={max <= dates.at(-1)}
                    onPress={() => onMonthChange(monthOf(addDays(dates.at(-1), 1)))}
                />
            </Row>
            <Row gap={0} wrap align="stretch">
                {WEEKDAYS.map((weekday) => (
                    <Text key={weekday} variant="caption" centred style={styles.cell}>
                        {format.weekday(weekday)}
                    </Text>
                ))}
                {WEEKDAYS.slice(0, weekdayOf(first)).map((weekday) => (
                    <View key={weekday} style={styles.cell} />
                ))}
                {dates.map((date) => (
                    <View key={date} style={styles.cell}>
                        {renderDay(date)}
                    </View>
                ))}
            </Row>
        </Stack>
    );
};

export default MonthGrid;
