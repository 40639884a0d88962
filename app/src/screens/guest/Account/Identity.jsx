import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import { styles } from "./styles";

const Identity = ({ user: { displayName, authSubject, role, roleStatus } }) => {
    const { t } = useTranslation();
    return (
        <Card barred>
            <Row gap={12}>
                <IconTile icon="person" size={52} round />
                <Stack gap={2} fill>
                    <Row wrap gap={6}>
                        <Text variant="header" style={styles.name}>
                            {displayName}
                        </Text>
                        {role !== "diner" && (
                            <Tag
                                title={t(`account.roles.${role}`)}
                                tone={roleStatus === "pending" ? "pending" : "action"}
                            />
                        )}
                    </Row>
                    <Text variant="caption">{authSubject}</Text>
                </Stack>
            </Row>
        </Card>
    );
};

export default Identity;
