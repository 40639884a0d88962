import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Labelled from "../../../components/atoms/Labelled/Labelled";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import EntryRow from "../../../components/molecules/EntryRow/EntryRow";
import RestaurantSheet from "./RestaurantSheet";
import { styles } from "./styles";

const RestaurantField = ({ control, restaurant, onChoose }) => {
    const { t } = useTranslation();
    const { error } = useController({ control, name: "restaurantId" }).fieldState;
    const [choosing, setChoosing] = useState(false);
    const open = () => setChoosing(true);
    return (
        <Labelled label={t("reports.restaurant")} error={error && t("reports.restaurantNeeded")}>
            <View style={[styles.box, error && styles.wrong]}>
                {restaurant ? (
                    <EntryRow restaurant={restaurant} onPress={open} />
                ) : (
                    <SettingsRow icon="search" title={t("reports.choose")} onPress={open} />
                )}
            </View>
            {choosing && (
                <RestaurantSheet
                    onChoose={(chosen) => {
                        onChoose(chosen);
                        setChoosing(false);
                    }}
                    onClose={() => setChoosing(false)}
                />
            )}
        </Labelled>
    );
};

export default RestaurantField;
