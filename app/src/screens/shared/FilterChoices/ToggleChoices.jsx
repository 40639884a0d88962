import { useTranslation } from "react-i18next";
import Toggle from "../../../components/atoms/Toggle/Toggle";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { TOGGLES } from "../../../hooks/useFilterWords";

const ICONS = {
    instant: "flash-outline",
    openNow: "time-outline",
    onlineBooking: "phone-portrait-outline",
    trending: "trending-up",
};

const ToggleChoices = ({ filters, onChange }) => {
    const { t } = useTranslation();
    return (
        <SectionCard>
            {TOGGLES.map((name) => (
                <SettingsRow
                    key={name}
                    icon={ICONS[name]}
                    title={t(`search.toggles.${name}`)}
                    subtitle={t(`search.toggleHints.${name}`)}
                >
                    <Toggle
                        label={t(`search.toggles.${name}`)}
                        value={filters[name]}
                        onChange={(on) => onChange({ [name]: on })}
                    />
                </SettingsRow>
            ))}
        </SectionCard>
    );
};

export default ToggleChoices;
