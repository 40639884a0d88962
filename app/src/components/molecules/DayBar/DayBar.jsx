import { addDays } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../atoms/Button/Button";
import Chip from "../../atoms/Chip/Chip";
import RoundButton from "../../atoms/RoundButton/RoundButton";
import Row from "../../atoms/Row/Row";
import { useDevice } from "../../../services/device";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const DayBar = ({ date, today, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { DateTimePicker } = useDevice();
    const [picking, setPicking] = useState(false);
    const arrow = (icon, label, days) => (
        <RoundButton
            on="card"
            repeats
            icon={icon}
            label={label}
            onPress={() => onChange(addDays(date, days))}
        />
    );
    return (
        <Row style={styles.dayBar}>
            <Row gap={0} style={styles.days}>
                {arrow("chevron-back", t("incoming.previousDay"), -1)}
                <Row gap={2} wrap fill style={styles.middle}>
                    <Button
                        kind="plain"
                        small
                        title={format.date(date)}
                        label={`${t("booking.chooseDate")}: ${format.date(date)}`}
                        onPress={() => setPicking(true)}
                    />
                    {date !== today && (
                        <Chip
                            icon="return-up-back"
                            title={t("common.today")}
                            onPress={() => onChange(today)}
                        />
                    )}
                </Row>
                {arrow("chevron-forward", t("incoming.nextDay"), 1)}
            </Row>
            {picking && (
                <DateTimePicker
                    mode="date"
                    title={t("booking.chooseDate")}
                    value={date}
                    onPick={onChange}
                    onClose={() => setPicking(false)}
                />
            )}
        </Row>
    );
};

export default DayBar;
