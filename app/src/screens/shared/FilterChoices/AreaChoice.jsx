import { useNavigation } from "@react-navigation/native";
import { RADIUS_CHOICES } from "@soraseki/domain/search.js";
import { useTranslation } from "react-i18next";
import PlaceRow from "../../../components/molecules/PlaceRow/PlaceRow";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { reaching, reachOf, usePlace } from "../../../stores/filters";
import OneOf from "../../../components/molecules/OneOf/OneOf";
import { useFilterWords } from "../../../hooks/useFilterWords";

const AreaChoice = ({ filters, onChange, onLeave }) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const words = useFilterWords();
    const reach = reachOf(filters);
    const openPicker = () => {
        onLeave?.();
        navigate("AreaPicker");
    };
    return (
        <>
            <SectionCard>
                <PlaceRow
                    place={usePlace()}
                    subtitle={t("search.changeArea")}
                    onPress={openPicker}
                />
            </SectionCard>
            <OneOf
                label={t("search.radius")}
                options={[...new Set([...RADIUS_CHOICES, reach, "anywhere"])]}
                value={reach}
                titleOf={words.reach}
                onPick={(distance) => onChange(reaching(distance))}
            />
        </>
    );
};

export default AreaChoice;
