import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Tag from "../../../components/atoms/Tag/Tag";
import Summary from "./Summary";

const AccountSummary = ({ user, onPress }) => {
    const { t } = useTranslation();
    const { displayName, authSubject, phone, role, roleStatus, suspendedAt } = user;
    return (
        <Summary
            picture={
                <IconTile icon="person" tone={suspendedAt ? "danger" : "action"} size={44} round />
            }
            tags={
                <>
                    <Tag title={t(`account.roles.${role}`)} />
                    {roleStatus === "pending" && <Tag tone="pending" title={t("admin.pending")} />}
                    {!!suspendedAt && (
                        <Tag solid tone="danger" icon="ban" title={t("admin.suspended")} />
                    )}
                </>
            }
            name={displayName}
            details={[authSubject, phone && formatPhone(phone)]}
            onPress={onPress}
        />
    );
};

export default AccountSummary;
