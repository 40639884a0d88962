import { VOUCHER } from "@soraseki/domain/points.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../../utils/useFormat";
import Banner from "../Banner/Banner";
import { styles } from "./styles";

const PointsBanner = ({ balance, icon = "sparkles" }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const vouchers = balance / VOUCHER.points;
    const value = format.yen(VOUCHER.valueYen);
    return (
        <Banner
            icon={icon}
            heading={t("points.yours")}
            figure={t("points.balance", { points: format.number(balance) })}
            caption={
                vouchers >= 1
                    ? t("points.enough", { count: Math.floor(vouchers), value })
                    : t("points.toNext", { points: VOUCHER.points - balance, value })
            }
        >
            <View style={styles.track}>
                <View style={[styles.progress, { width: `${Math.min(vouchers, 1) * 100}%` }]} />
            </View>
        </Banner>
    );
};

export default PointsBanner;
