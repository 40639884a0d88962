import { useTranslation } from "react-i18next";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import Screen from "../../../components/molecules/Screen/Screen";
import { useFirstPosition } from "../../../hooks/useLocate";
import ResultMap from "../../shared/ResultMap/ResultMap";

// In a city, a view of the whole radius holds only clusters.
const STREET_ZOOM = 2.5;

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
            <ResultMap zoom={STREET_ZOOM} />
        </Screen>
    );
};

export default MapSearch;
