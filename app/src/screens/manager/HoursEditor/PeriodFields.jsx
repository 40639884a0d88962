import { timeOfDay } from "@soraseki/domain/schemas/fields.js";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Icon from "../../../components/atoms/Icon/Icon";
import Input from "../../../components/atoms/Input/Input";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Row from "../../../components/atoms/Row/Row";
import { palette } from "../../../theme";
import { styles } from "./styles";

const useTimeField = (control, name) => {
    const {
        field: { value, onChange, ref },
        fieldState: { error },
    } = useController({ control, name });
    return {
        time: timeOfDay.safeParse(value).data,
        error: error?.message,
        input: { ref, value, onChangeText: onChange, outlineColor: error && palette.danger },
    };
};

const TimeInput = (props) => (
    <Input
        hideLabel
        placeholder={props.label}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        style={styles.time}
        {...props}
    />
);

const PeriodFields = ({ control, period: { name, remove } }) => {
    const { t } = useTranslation();
    const opens = useTimeField(control, `${name}.opens`);
    const closes = useTimeField(control, `${name}.closes`);
    const hint =
        closes.time <= opens.time &&
        t(closes.time === opens.time ? "editors.hours.allDay" : "editors.hours.nextDay", {
            time: closes.time,
        });
    return (
        <Labelled hint={hint} error={opens.error ?? closes.error}>
            <Row>
                <TimeInput label={t("editors.hours.opens")} {...opens.input} />
                <Icon name="arrow-forward" tone="muted" size={16} />
                <TimeInput label={t("editors.hours.closes")} {...closes.input} />
                <RoundButton
                    on="card"
                    tone="muted"
                    icon="trash-outline"
                    label={t("editors.hours.removePeriod")}
                    onPress={remove}
                />
            </Row>
        </Labelled>
    );
};

export default PeriodFields;
