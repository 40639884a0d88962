import { useTranslation } from "react-i18next";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Screen from "../../../components/molecules/Screen/Screen";
import { useFirstPosition } from "../../../hooks/useLocate";
import ResultMap from "../../shared/ResultMap/ResultMap";

const MapSearch = ({ navigation }) => {
    const { t } = useTranslation();
    useFirstPosition();
    const findArea = (
        <RoundButton
            icon="search"
            label={t("search.changeArea")}
            onPress={() => navigation.navigate("AreaPicker")}
        />
    );
    return (
        <Screen isTab title={t("common.tabs.Map")} action={findArea}>
            <ResultMap />
        </Screen>
    );
};

export default MapSearch;
