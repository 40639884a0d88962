import { ROLES_BY_APPROVAL } from "@soraseki/domain/roles.js";
import { useTranslation } from "react-i18next";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { ROLE_ICONS } from "../../../theme/roleIcons";

const OpenRoles = ({ onChoose }) => {
    const { t } = useTranslation();
    return (
        <Section title={t("account.join")}>
            <SectionCard>
                {ROLES_BY_APPROVAL.map((role) => (
                    <SettingsRow
                        key={role}
                        icon={ROLE_ICONS[role]}
                        title={t(`auth.roles.${role}`)}
                        onPress={() => onChoose(role)}
                    />
                ))}
            </SectionCard>
        </Section>
    );
};

export default OpenRoles;
