import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import AuthFrame from "../../../components/molecules/AuthFrame/AuthFrame";
import LanguageChoice from "../../../components/molecules/LanguageChoice/LanguageChoice";
import { chooseLanguage } from "../../../stores/settings";

const PROMISES = [
    { key: "find", icon: "flash", tone: "action" },
    { key: "save", icon: "ticket", tone: "pending" },
    { key: "earn", icon: "sparkles", tone: "success" },
];

const Welcome = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <AuthFrame isFirst title={t("auth.welcome.title")}>
            {PROMISES.map(({ key, ...look }) => (
                <Row key={key} gap={12}>
                    <IconTile size={48} {...look} />
                    <Stack gap={0} fill>
                        <Text variant="title">{t(`auth.welcome.${key}`)}</Text>
                        <Text tone="muted">{t(`auth.welcome.${key}Note`)}</Text>
                    </Stack>
                </Row>
            ))}
            <LanguageChoice onChoose={chooseLanguage} style={{ alignSelf: "center" }} />
            <Row align="stretch">
                <Button
                    kind="outline"
                    small
                    fill
                    title={t("auth.signIn")}
                    onPress={() => navigation.replace("SignIn")}
                />
                <Button
                    kind="outline"
                    small
                    fill
                    title={t("auth.signUp")}
                    onPress={() => navigation.replace("SignUp")}
                />
            </Row>
            <Button title={t("auth.welcome.skip")} onPress={navigation.goBack} />
        </AuthFrame>
    );
};

export default Welcome;
