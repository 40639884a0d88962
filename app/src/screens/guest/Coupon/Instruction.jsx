import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Text from "../../../components/atoms/Text/Text";
import Notice from "../../../components/molecules/Notice/Notice";
import { useFormat } from "../../../utils/useFormat";
import { styles } from "./styles";

// What to do with the coupon: show it, or what must happen first.
const Instruction = ({ coupon, restaurant, standing }) => {
    const { t, i18n } = useTranslation();
    const format = useFormat();
    if (standing === "usable") {
        // The staff read Japanese, whatever the diner's language.
        return (
            <View style={styles.instruction}>
                {[...new Set([i18n.language, "ja"])].map((lng) => (
                    <Text key={lng} variant="strong" tone="action" centred>
                        {t("restaurant.coupon.show", { lng })}
                    </Text>
                ))}
            </View>
        );
    }
    const beforehand = restaurant.onlineBooking ? "attach" : "mention";
    const key = `restaurant.coupon.${standing === "mustAttach" ? beforehand : standing}`;
    return (
        <Notice
            tone="pending"
            title={t(key, { date: format.fullDate(coupon.validFrom) })}
            message={t(`${key}Message`)}
        />
    );
};

export default Instruction;
