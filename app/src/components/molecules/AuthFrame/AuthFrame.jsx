import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "../../../assets/logo.png";
import { useLayout } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Stack from "../../atoms/Stack/Stack";
import Text from "../../atoms/Text/Text";
import BackButton from "../BackButton/BackButton";
import MeshBackground from "../MeshBackground/MeshBackground";
import Page from "../Page/Page";
import { styles } from "./styles";

// The logo over a white form card, for the screens that lead into an account.
const AuthFrame = ({ title, isFirst, children }) => {
    const { t } = useTranslation();
    const { isTablet } = useLayout();
    return (
        <MeshBackground style={{ paddingTop: useSafeAreaInsets().top }}>
            <Page style={styles.page}>
                <Stack gap={4} align="center" style={isTablet ? styles.tabletBrand : styles.brand}>
                    <Image source={logo} accessibilityLabel="" style={styles.logo} />
                    <Text variant="headline" tone="white">
                        {t("common.appName")}
                    </Text>
                </Stack>
                {!isFirst && <BackButton on="photo" style={styles.back} />}
                <Card style={styles.card}>
                    <Text variant="headline" role="heading">
                        {title}
                    </Text>
                    {children}
                </Card>
            </Page>
        </MeshBackground>
    );
};

export default AuthFrame;
