import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import ClosedDates from "./ClosedDates";
import CopySheet from "./CopySheet";
import DayHours from "./DayHours";
import { useHoursForm, USUAL_WEEKS } from "./useHoursForm";

const HoursForm = ({ listing, onSaved }) => {
    const { t } = useTranslation();
    const { form, days, isBlank, fillWeek } = useHoursForm(listing, onSaved);
    const [copying, setCopying] = useState(null);
    const spanOf = ({ opens, closes }) => t("editors.span", { from: opens, to: closes });

    return (
        <FormPage form={form}>
            {isBlank && (
                <SectionCard title={t("editors.hours.startFrom")}>
                    {Object.entries(USUAL_WEEKS).map(([name, { icon, periods }]) => (
                        <SettingsRow
                            key={name}
                            icon={icon}
                            title={t(`editors.hours.usual.${name}`)}
                            subtitle={periods.map(spanOf).join(t("formats.comma"))}
                            onPress={() => fillWeek(periods)}
                        />
                    ))}
                </SectionCard>
            )}
            {!isBlank && <Notice message={t("editors.hours.hint")} />}
            <SectionCard title={t("editors.hours.week")}>
                {days.map((day) => (
                    <DayHours
                        key={day.weekday}
                        control={form.control}
                        day={day}
                        onCopy={() => setCopying(day)}
                    />
                ))}
            </SectionCard>
            <ClosedDates control={form.control} />
            {copying && <CopySheet from={copying} days={days} onClose={() => setCopying(null)} />}
        </FormPage>
    );
};

export default HoursForm;
