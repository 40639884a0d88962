import { addDays, diningDayOf } from "@soraseki/domain/time.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/atoms/Chip/Chip";
import ChipGroup from "../../../components/atoms/ChipGroup/ChipGroup";
import Labelled from "../../../components/atoms/Labelled/Labelled";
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
    const toggle = (date) => onChange(toggled(dates, date).sort());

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
                            onPress={() => toggle(date)}
                            style={styles.date}
                        />
                    )}
                />
            </Labelled>
            {toCome.length > 0 && (
                <ChipGroup>
                    {toCome.map((date) => (
                        <Chip
                            key={date}
                            on
                            title={format.date(date)}
                            label={t("editors.hours.reopen", { date: format.fullDate(date) })}
                            trailingIcon="close"
                            onPress={() => toggle(date)}
                        />
                    ))}
                </ChipGroup>
            )}
        </FieldGroup>
    );
};

export default ClosedDates;
