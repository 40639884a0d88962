import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import EditorScreen from "../editing/EditorScreen";
import { useLeaveSaved } from "../editing/useLeaveSaved";
import ProfileForm from "../profile/ProfileForm";

const ProfileEditor = ({ route }) => {
    const { t } = useTranslation();
    const leaveSaved = useLeaveSaved();
    return (
        <EditorScreen title={t("editors.profile.title")} restaurantId={route.params.restaurantId}>
            {(listing) => (
                <ProfileForm
                    profile={{ ...listing, phone: formatPhone(listing.phone) }}
                    onSaved={leaveSaved}
                />
            )}
        </EditorScreen>
    );
};

export default ProfileEditor;
