import { LANGUAGES } from "@soraseki/domain/languages.js";
import { useTranslation } from "react-i18next";
import Chip from "../../atoms/Chip/Chip";
import Row from "../../atoms/Row/Row";

// Each in its own language, so that it can be found from the other.
const NAMES = { en: "English", ja: "日本語" };

const LanguageChoice = ({ onChoose, style }) => {
    const { t, i18n } = useTranslation();
    return (
        <Row gap={6} role="radiogroup" aria-label={t("account.language")} style={style}>
            {LANGUAGES.map((language) => (
                <Chip
                    key={language}
                    role="radio"
                    title={NAMES[language]}
                    on={language === i18n.language}
                    onPress={() => onChoose(language)}
                />
            ))}
        </Row>
    );
};

export default LanguageChoice;
