import { useNavigation } from "@react-navigation/native";
import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import Banner from "../../../components/molecules/Banner/Banner";
import ChoiceTile from "../../../components/molecules/ChoiceTile/ChoiceTile";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

const TOOLS = {
    all: { icon: "search", to: ["AdminContent", { view: "all" }] },
    trending: { icon: "flame-outline", to: ["AdminContent", { view: "trending" }] },
    hidden: { icon: "eye-off-outline", to: ["AdminContent", { view: "hidden" }] },
    accounts: { icon: "people-outline", to: ["AdminAccounts"] },
};

const Overview = ({ counts, kind, onPick }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const sumOf = (...numbers) =>
        format.number(numbers.reduce((sum, number) => sum + number)) +
        (numbers.includes(LIMITS.queueCounted) ? "+" : "");
    return (
        <Stack>
            <Banner
                icon="shield-checkmark"
                heading={t("admin.waiting")}
                figure={sumOf(...Object.values(counts))}
                caption={t("admin.oldestFirst")}
            />
            <Card flush>
                <Row wrap gap={0} align="stretch">
                    {Object.entries(TOOLS).map(([name, { icon, to }]) => (
                        <Touchable
                            key={name}
                            onPress={() => navigation.navigate(...to)}
                            style={styles.tool}
                        >
                            <IconTile icon={icon} size={40} />
                            <Text variant="tag" tone="title" centred>
                                {t(`admin.tools.${name}`)}
                            </Text>
                        </Touchable>
                    ))}
                </Row>
            </Card>
            <Row wrap align="stretch">
                {Object.entries(counts).map(([each, count]) => (
                    <ChoiceTile
                        key={each}
                        role="checkbox"
                        title={sumOf(count)}
                        caption={t(`admin.lines.${each}`)}
                        label={`${t(`admin.lines.${each}`)} ${sumOf(count)}`}
                        chosen={each === kind}
                        style={styles.line}
                        onPress={() => onPick(each === kind ? undefined : each)}
                    />
                ))}
            </Row>
        </Stack>
    );
};

export default Overview;
