import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Chip from "../../../components/atoms/Chip/Chip";
import RoundButton from "../../../components/atoms/RoundButton/RoundButton";
import { BOOK_NOW, changeFilters, isBookNow, useFilters } from "../../../stores/filters";
import { showToast } from "../../../stores/toast";
import HoursZoneNotice from "../ResultList/HoursZoneNotice";
import { styles } from "./styles";

const BOOK_WHENEVER = { instant: false, date: null };

const Controls = ({ locating, onLocate, onDropPin }) => {
    const { t } = useTranslation();
    const filters = useFilters();
    const booksNow = isBookNow(filters);
    return (
        <View style={styles.column}>
            <View style={styles.row}>
                <View style={[styles.row, styles.toggles]}>
                    <Chip
                        role="checkbox"
                        icon="time"
                        title={t("common.openNow")}
                        on={filters.openNow}
                        onPress={() => changeFilters({ openNow: !filters.openNow })}
                    />
                    <Chip
                        role="checkbox"
                        icon="flash"
                        title={t("common.bookNow")}
                        on={booksNow}
                        onPress={() =>
                            changeFilters({ ...(booksNow ? BOOK_WHENEVER : BOOK_NOW), time: null })
                        }
                    />
                </View>
                <View style={styles.column}>
                    <RoundButton
                        on="photo"
                        icon="navigate"
                        tone="action"
                        label={t("search.useLocation")}
                        disabled={locating}
                        aria-busy={locating}
                        onPress={onLocate}
                    />
                    <RoundButton
                        on="photo"
                        icon="location-outline"
                        label={t("map.dropPin")}
                        disabled={!onDropPin}
                        onPress={() => {
                            onDropPin();
                            showToast(t("map.pinDropped"));
                        }}
                    />
                </View>
            </View>
            {filters.openNow && <HoursZoneNotice filtersByHours />}
        </View>
    );
};

export default Controls;
