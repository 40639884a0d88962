import { useTranslation } from "react-i18next";
import IconTile from "../../atoms/IconTile/IconTile";
import Row from "../../atoms/Row/Row";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";

const BENEFITS = [
    { key: "find", icon: "flash", tone: "action" },
    { key: "save", icon: "ticket", tone: "pending" },
    { key: "earn", icon: "sparkles", tone: "success" },
];

const Benefits = () => {
    const { t } = useTranslation();
    return BENEFITS.map(({ key, ...look }) => (
        <Row key={key} gap={12}>
            <IconTile size={44} {...look} />
            <Stack gap={0} fill>
                <Text variant="title">{t(`auth.welcome.${key}`)}</Text>
                <Text tone="muted">{t(`auth.welcome.${key}Note`)}</Text>
            </Stack>
        </Row>
    ));
};

export default Benefits;
