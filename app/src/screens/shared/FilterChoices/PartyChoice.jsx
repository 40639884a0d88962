import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Stepper from "../../../components/atoms/Stepper/Stepper";
import Text from "../../../components/atoms/Text/Text";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const SHORTCUTS = [
    [1, 2, 3, 4, 5, 6],
    [8, 10, 20, 30, 40, LIMITS.party],
];

const PartyChoice = ({ filters: { party, date }, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Stack gap={8}>
            <Stack gap={4} role="radiogroup" aria-label={t("common.partySize")}>
                {SHORTCUTS.map((sizes) => (
                    <Row key={sizes[0]} gap={4}>
                        {sizes.map((size) => (
                            <ChoiceTile
                                key={size}
                                title={size}
                                label={format.people(size)}
                                chosen={size === party}
                                onPress={() => onChange({ party: size })}
                                style={styles.size}
                            />
                        ))}
                    </Row>
                ))}
            </Stack>
            <Stepper
                label={t("common.partySize")}
                value={party}
                max={LIMITS.party}
                onChange={(size) => onChange({ party: size })}
            />
            {!date && <Text variant="caption">{t("search.partyHint")}</Text>}
        </Stack>
    );
};

export default PartyChoice;
