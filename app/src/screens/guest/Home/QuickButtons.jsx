import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import { QUICK_ICON, styles } from "./styles";

const BUTTONS = [
    { name: "nearMe", words: "search.nearMe", icon: "navigate", tone: "accent" },
    { name: "bookNow", words: "common.bookNow", icon: "flash", tone: "action" },
    { name: "openNow", words: "common.openNow", icon: "time", tone: "success" },
];

// `waiting` names the button that waits for the diner's position.
const QuickButtons = ({ waiting, onPress }) => {
    const { t } = useTranslation();
    return (
        <Stack>
            <Gradient style={styles.apron} />
            <Row gap={10} align="stretch" style={[styles.column, styles.inset]}>
                {BUTTONS.map(({ name, words, ...tile }) => (
                    <Card
                        key={name}
                        label={t(words)}
                        aria-busy={waiting === name}
                        onPress={() => onPress(name)}
                        style={styles.quickButton}
                    >
                        {waiting === name ? (
                            <Spinner style={styles.quickSpinner} />
                        ) : (
                            <IconTile size={QUICK_ICON} {...tile} />
                        )}
                        <Text variant="strong" tone="title" centred>
                            {t(words)}
                        </Text>
                    </Card>
                ))}
            </Row>
        </Stack>
    );
};

export default QuickButtons;
