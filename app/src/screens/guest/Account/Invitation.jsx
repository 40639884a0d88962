import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import logo from "../../../assets/logo.png";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Gradient from "../../../components/atoms/Gradient/Gradient";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Text from "../../../components/atoms/Text/Text";
import Benefits from "../../../components/molecules/Benefits/Benefits";
import { styles } from "./styles";

const Invitation = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card flush>
            <Gradient style={styles.greeting}>
                <Image source={logo} accessibilityLabel="" style={styles.logo} />
                <Stack gap={0} fill>
                    <Text variant="headline" tone="white" role="heading" aria-level={2}>
                        {t("account.guest")}
                    </Text>
                    <Text tone="white">{t("account.guestNote")}</Text>
                </Stack>
            </Gradient>
            <Stack style={styles.benefits}>
                <Benefits />
                <Row wrap align="stretch" style={styles.waysIn}>
                    <Button
                        kind="outline"
                        small
                        style={styles.wayIn}
                        title={t("auth.signUp")}
                        onPress={() => navigation.navigate("SignUp")}
                    />
                    <Button
                        small
                        style={styles.wayIn}
                        title={t("auth.signIn")}
                        onPress={() => navigation.navigate("SignIn")}
                    />
                </Row>
            </Stack>
        </Card>
    );
};

export default Invitation;
