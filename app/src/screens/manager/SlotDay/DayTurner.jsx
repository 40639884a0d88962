import { calendarDate } from "@soraseki/domain/schemas/fields.js";
import { addDays, diningDayOf } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { useNow } from "../../../stores/clock";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const DayTurner = ({ date: linkedDate, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useNow(diningDayOf);
    const date = calendarDate.safeParse(linkedDate).data;
    if (!date) return null;

    const turning = (days) => ({ on: "card", onPress: () => onChange(addDays(date, days)) });
    return (
        <Stack style={styles.turnerBar}>
            <Row style={styles.turner}>
                <RoundButton
                    icon="chevron-back"
                    label={t("incoming.previousDay")}
                    disabled={date <= today}
                    {...turning(-1)}
                />
                <Text variant="title" role="heading" aria-level={2} centred fill>
                    {format.date(date)}
                </Text>
                <RoundButton icon="chevron-forward" label={t("incoming.nextDay")} {...turning(1)} />
            </Row>
        </Stack>
    );
};

export default DayTurner;
