import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Text from "../../../components/atoms/Text/Text";
import { styles } from "./styles";

// The staff read Japanese, whatever the diner's language.
const Instruction = () => {
    const { t, i18n } = useTranslation();
    return (
        <View style={styles.instruction}>
            {[...new Set([i18n.language, "ja"])].map((lng) => (
                <Text key={lng} variant="strong" tone="action" centred>
                    {t("restaurant.coupon.show", { lng })}
                </Text>
            ))}
        </View>
    );
};

export default Instruction;
