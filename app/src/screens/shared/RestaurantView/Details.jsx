import { formatPhone } from "@soraseki/domain/phone.js";
import { useTranslation } from "react-i18next";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useCall } from "../../../hooks/useCall";
import { useFormat } from "../../../utils/useFormat";

const Details = ({ restaurant: { phone, budgetBand } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const call = useCall();
    return (
        <Section title={t("restaurant.details")}>
            <SectionCard>
                <SettingsRow
                    icon="wallet-outline"
                    title={t("restaurant.budget")}
                    subtitle={format.budget(budgetBand)}
                />
                <SettingsRow
                    icon="call-outline"
                    title={t("restaurant.phone")}
                    subtitle={formatPhone(phone)}
                    onPress={() => call(phone)}
                />
            </SectionCard>
        </Section>
    );
};

export default Details;
