import { useTranslation } from "react-i18next";
import Screen from "../../../components/molecules/Screen/Screen";
import { useLeaveSaved } from "../editing/useLeaveSaved";
import ProfileForm from "../profile/ProfileForm";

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
    const leaveSaved = useLeaveSaved({
        leave: ({ id }) => navigation.popTo("ManagerDashboard", { restaurantId: id }),
    });
    return (
        <Screen title={t("editors.restaurants.new")}>
            <ProfileForm
                profile={BLANK}
                button={{ title: t("editors.profile.saveDraft") }}
                onSaved={leaveSaved}
            />
        </Screen>
    );
};

export default NewRestaurant;
