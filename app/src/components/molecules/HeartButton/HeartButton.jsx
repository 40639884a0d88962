import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import RoundButton from "../../atoms/RoundButton/RoundButton";

// `name` is the restaurant's, so that a screen reader can tell a list's hearts apart.
const HeartButton = ({ name, saved, on = "photo", onPress, style }) => {
    const { t } = useTranslation();
    return (
        <RoundButton
            icon={saved ? "heart" : "heart-outline"}
            tone={saved ? "danger" : "title"}
            on={on}
            label={t(saved ? "restaurant.unsave" : "restaurant.save", { name })}
            onPress={() => {
                selectionAsync();
                onPress();
            }}
            style={style}
        />
    );
};

export default HeartButton;
