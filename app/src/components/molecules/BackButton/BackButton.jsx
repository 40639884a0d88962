import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import RoundButton from "../../atoms/RoundButton/RoundButton";

const BackButton = (props) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RoundButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
            {...props}
        />
    );
};

export default BackButton;
