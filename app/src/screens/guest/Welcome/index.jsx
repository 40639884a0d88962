import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import AuthFrame from "../../../components/molecules/AuthFrame/AuthFrame";
import Benefits from "../../../components/molecules/Benefits/Benefits";
import LanguageChoice from "../../../components/molecules/LanguageChoice/LanguageChoice";
import { chooseLanguage } from "../../../stores/settings";

const Welcome = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <AuthFrame isFirst title={t("auth.welcome.title")}>
            <Benefits />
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
