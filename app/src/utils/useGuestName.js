import { useTranslation } from "react-i18next";

// How staff name a guest. One who has deleted their account has no name left.
export const useGuestName = () => {
    const { t } = useTranslation();
    return ({ name }) => (name ? t("incoming.guestNamed", { name }) : t("incoming.formerMember"));
};
