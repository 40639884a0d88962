import { useContext } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import { AskContext } from "./AdminScreen";
import { DECISIONS } from "./decisions";
import { styles } from "./styles";

// The rest of the props say what is decided on: its `kind`, its `record` and its `name`.
const DecisionButtons = ({ decisions, small, fill = true, ...subject }) => {
    const { t } = useTranslation();
    const ask = useContext(AskContext);
    return (
        <Row align="stretch">
            {decisions.map((decision) => (
                <Button
                    key={decision}
                    kind={DECISIONS[decision].button}
                    small={small}
                    fill={fill}
                    style={styles.button}
                    title={t(`admin.${decision}.verb`)}
                    label={`${t(`admin.${decision}.verb`)}: ${subject.name}`}
                    onPress={() => ask({ ...subject, decision })}
                />
            ))}
        </Row>
    );
};

export default DecisionButtons;
