import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import { useApplyForRole } from "../../../queries/account";
import { ROLE_ICONS } from "../../../theme/roleIcons";
import OpenRoles from "./OpenRoles";

const Applications = () => {
    const { t } = useTranslation();
    const apply = useApplyForRole();
    const [wanted, setWanted] = useState(null);
    const ask = (role) => {
        apply.reset();
        setWanted(role);
    };
    return (
        <>
            <OpenRoles onChoose={ask} />
            {wanted && (
                <ConfirmDialog
                    icon={ROLE_ICONS[wanted]}
                    title={t(`account.applyTitles.${wanted}`)}
                    message={t(`auth.roleNotes.${wanted}`)}
                    confirmTitle={t("account.apply")}
                    busy={apply.isPending}
                    error={apply.error}
                    onConfirm={() => apply.mutate(wanted)}
                    onClose={() => setWanted(null)}
                />
            )}
        </>
    );
};

export default Applications;
