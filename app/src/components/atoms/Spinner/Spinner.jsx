import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { palette } from "../../../theme";

const Spinner = ({ tone = "action", size = 20, style }) => {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t("common.loading")}
            color={palette[tone]}
            size={size}
            style={style}
        />
    );
};

export default Spinner;
