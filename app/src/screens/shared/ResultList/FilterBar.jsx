import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { changeFilters, useFilters } from "../../../stores/filters";
import ShowButton from "../FilterChoices/ShowButton";
import { TOGGLES, useFilterWords } from "../../../hooks/useFilterWords";
import { styles } from "./styles";
import { useSheetChips } from "./useSheetChips";

// Chips that show the filters and change them in place. Over a map, pass its `bounds`.
const FilterBar = ({ bounds }) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const words = useFilterWords();
    const filters = useFilters();
    const sheetChips = useSheetChips(filters);
    const [opened, setOpened] = useState(null);
    const close = () => setOpened(null);
    // A map has an "Open now" of its own.
    const toggles = TOGGLES.filter((name) => !bounds || name !== "openNow");

    return (
        <View style={styles.bar}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.barColumn}
                contentContainerStyle={styles.chips}
            >
                <Chip
                    icon="options-outline"
                    label={t("search.filters")}
                    onPress={() => navigate("Filters", { inPlace: true })}
                />
                {filters.q !== "" && (
                    <View style={styles.keywords}>
                        <Chip
                            on
                            title={filters.q}
                            label={t("search.remove", { filter: words.q(filters.q) })}
                            icon="search"
                            trailingIcon="close"
                            onPress={() => changeFilters({ q: "" })}
                        />
                    </View>
                )}
                {sheetChips.map(({ name, value, icon, Control }) => (
                    <Chip
                        key={name}
                        on={Boolean(value)}
                        title={value || name}
                        label={value ? t("search.setTo", { filter: name, value }) : name}
                        icon={icon}
                        trailingIcon={value ? undefined : "chevron-down"}
                        onPress={() => setOpened({ name, Control })}
                    />
                ))}
                {toggles.map((name) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        title={words[name]()}
                        on={filters[name]}
                        onPress={() => changeFilters({ [name]: !filters[name] })}
                    />
                ))}
            </ScrollView>
            {opened && (
                <Sheet
                    title={opened.name}
                    onClose={close}
                    footer={
                        <Row>
                            <ShowButton filters={filters} bounds={bounds} onPress={close} />
                        </Row>
                    }
                >
                    <opened.Control filters={filters} onChange={changeFilters} onLeave={close} />
                </Sheet>
            )}
        </View>
    );
};

export default FilterBar;
