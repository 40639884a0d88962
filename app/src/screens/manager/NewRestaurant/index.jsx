import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";
import ProfileForm from "../ProfileEditor/ProfileForm";

const BLANK = {
    name: "",
    nameKana: "",
    nameLatin: "",
    genres: [],
    budgetBand: null,
    phone: "",
    address: "",
    lat: null,
    lng: null,
    nearestStation: null,
    onlineBooking: false,
    instantBooking: false,
};

const NewRestaurant = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <Screen title={t("editors.restaurants.new")}>
            <ProfileForm
                profile={BLANK}
                button={{ title: t("editors.profile.saveDraft") }}
                onSaved={({ id }) =>
                    navigation.isFocused() &&
                    navigation.popTo("ManagerDashboard", { restaurantId: id })
                }
            />
        </Screen>
    );
};

export default NewRestaurant;
