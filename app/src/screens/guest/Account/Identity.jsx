import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";

const Identity = ({ user }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card barred>
            <Row gap={12}>
                <IconTile icon="person" size={52} round />
                <Stack gap={2} fill>
                    <Row wrap gap={6}>
                        <Text variant="header" style={{ flexShrink: 1 }}>
                            {user?.displayName ?? t("account.guest")}
                        </Text>
                        {user && user.role !== "diner" && (
                            <Tag
                                title={t(`account.roles.${user.role}`)}
                                tone={user.roleStatus === "pending" ? "pending" : "action"}
                            />
                        )}
                    </Row>
                    <Text tone="muted">{user?.authSubject ?? t("account.guestNote")}</Text>
                </Stack>
            </Row>
            {!user && (
                <Row align="stretch">
                    <Button
                        kind="outline"
                        small
                        fill
                        title={t("auth.signUp")}
                        onPress={() => navigation.navigate("SignUp")}
                    />
                    <Button
                        small
                        fill
                        title={t("auth.signIn")}
                        onPress={() => navigation.navigate("SignIn")}
                    />
                </Row>
            )}
        </Card>
    );
};

export default Identity;
