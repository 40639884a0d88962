import { addDays, diningDayOf } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import Row from "../../../components/atoms/Row/Row";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import MonthGrid from "../../../components/molecules/MonthGrid/MonthGrid";
import { useNow } from "../../../stores/clock";
import { toggled } from "../../../utils/toggled";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const ClosedDates = ({ control }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useNow(diningDayOf);
    const lastDay = addDays(today, 365);
    const [month, setMonth] = useState(today.slice(0, 7));
    const {
        field: { value: dates, onChange },
        fieldState,
    } = useController({ control, name: "closedDates" });
    const toCome = dates.filter((date) => date >= today);

    return (
        <FieldGroup title={t("editors.hours.closedDates")}>
            <Text variant="caption">{t("editors.hours.closedDatesHint")}</Text>
            <Labelled error={fieldState.error?.message} style={styles.month}>
                <MonthGrid
                    month={month}
                    min={today}
                    max={lastDay}
                    onMonthChange={setMonth}
                    renderDay={(date) => (
                        <ChoiceTile
                            role="checkbox"
                            title={Number(date.slice(8))}
                            label={t("editors.hours.closedOn", { date: format.fullDate(date) })}
                            chosen={dates.includes(date)}
                            disabled={date < today || date > lastDay}
                            onPress={() => onChange(toggled(dates, date).sort())}
                            style={styles.date}
                        />
                    )}
                />
            </Labelled>
            {toCome.length > 0 && (
                <Row gap={6} wrap>
                    {toCome.map((date) => (
                        <Tag key={date} icon="close-circle" title={format.date(date)} />
                    ))}
                </Row>
            )}
        </FieldGroup>
    );
};

export default ClosedDates;
