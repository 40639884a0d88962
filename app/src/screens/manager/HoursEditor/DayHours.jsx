import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import { WEEKDAYS } from "../../../utils/useFormat";
import PeriodFields from "./PeriodFields";
import { styles } from "./styles";

const MOST_PERIODS = LIMITS.openingPeriods / WEEKDAYS.length;

const DayHours = ({ control, day: { weekday, periods, setOpen, addPeriod }, onCopy }) => {
    const { t } = useTranslation();
    const day = t(`editors.hours.days.${weekday}`);
    const isOpen = periods.length > 0;
    return (
        <Stack gap={6} role="group" aria-label={day} style={[styles.day, isOpen && styles.openDay]}>
            <Row gap={0} style={styles.dayHeading}>
                <Text variant="title" tone={isOpen ? "title" : "muted"} fill>
                    {day}
                </Text>
                {isOpen ? (
                    <>
                        <RoundButton
                            on="card"
                            tone="action"
                            icon="add-circle-outline"
                            label={t("editors.hours.addPeriod", { day })}
                            disabled={periods.length >= MOST_PERIODS}
                            onPress={addPeriod}
                        />
                        <RoundButton
                            on="card"
                            tone="action"
                            icon="copy-outline"
                            label={t("editors.hours.copyTitle", { day })}
                            onPress={onCopy}
                        />
                    </>
                ) : (
                    <Text tone="muted">{t("editors.hours.closed")}</Text>
                )}
                <View style={styles.toggle}>
                    <Toggle
                        label={t("editors.hours.openOn", { day })}
                        value={isOpen}
                        onChange={setOpen}
                    />
                </View>
            </Row>
            {periods.map((period) => (
                <PeriodFields key={period.id} control={control} period={period} />
            ))}
        </Stack>
    );
};

export default DayHours;
