import { useTranslation } from "react-i18next";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Text from "../../../components/atoms/Text/Text";
import LanguageChoice from "../../../components/molecules/LanguageChoice/LanguageChoice";
import { chooseLanguage } from "../../../stores/settings";
import { styles } from "./styles";

// Unlike a SettingsRow, it moves its control below the title when the two do not fit one line.
const LanguageRow = () => {
    const { t } = useTranslation();
    return (
        <Row wrap gap={4} style={styles.languageRow}>
            <Row gap={10} style={styles.languageLabel}>
                <IconTile icon="language-outline" />
                <Text variant="strong">{t("account.language")}</Text>
            </Row>
            <LanguageChoice onChoose={chooseLanguage} />
        </Row>
    );
};

export default LanguageRow;
