import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { toggled } from "../../../utils/toggled";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const CopySheet = ({ from, days, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const others = days.filter(({ weekday }) => weekday !== from.weekday);
    const open = others.filter(({ periods }) => periods.length > 0);
    // Days off stay off, unless this is the first day to be filled in.
    const [chosen, setChosen] = useState(
        (open.length > 0 ? open : others).map(({ weekday }) => weekday),
    );
    const copy = () => {
        from.copyTo(chosen);
        onClose();
    };

    return (
        <Sheet
            title={t("editors.hours.copyTitle", { day: t(`editors.hours.days.${from.weekday}`) })}
            onClose={onClose}
            footer={
                <Button
                    title={t("editors.hours.copy")}
                    disabled={chosen.length === 0}
                    onPress={copy}
                />
            }
        >
            <Text tone="muted">{t("editors.hours.copyMessage")}</Text>
            <Row wrap align="stretch">
                {others.map(({ weekday, periods }) => (
                    <ChoiceTile
                        key={weekday}
                        role="checkbox"
                        title={format.weekday(weekday)}
                        caption={periods.length === 0 && t("editors.hours.closed")}
                        chosen={chosen.includes(weekday)}
                        onPress={() => setChosen(toggled(chosen, weekday))}
                        style={styles.weekday}
                    />
                ))}
            </Row>
        </Sheet>
    );
};

export default CopySheet;
