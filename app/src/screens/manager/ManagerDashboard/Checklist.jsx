import { useTranslation } from "react-i18next";
import Meter from "../../../components/atoms/Meter/Meter";
import Stack from "../../../components/atoms/Stack/Stack";
import Tag from "../../../components/atoms/Tag/Tag";
import Text from "../../../components/atoms/Text/Text";
import Section from "../../../components/molecules/Section/Section";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { styles } from "./styles";

const NEED_TONES = { required: "danger", recommended: "pending" };

const Checklist = ({ listing, parts }) => {
    const { t } = useTranslation();
    const steps = Object.entries({
        profile: "required",
        hours: "required",
        photos: "recommended",
        ...(listing.onlineBooking && { slots: "recommended" }),
    });
    const done = steps.filter(([name]) => parts[name].isDone).length;
    const progress = t("editors.checklist.progress", { done, total: steps.length });

    return (
        <>
            <SectionCard title={t("editors.checklist.title")}>
                <Stack gap={6} style={styles.progress}>
                    <Text variant="strong" tone="title">
                        {progress}
                    </Text>
                    <Meter value={done / steps.length} label={progress} />
                </Stack>
                {steps.map(([name, need]) => (
                    <SettingsRow key={name} {...parts[name].row}>
                        {parts[name].isDone ? (
                            <Tag tone="success" icon="checkmark" title={t("common.done")} />
                        ) : (
                            <Tag tone={NEED_TONES[need]} title={t(`editors.checklist.${need}`)} />
                        )}
                    </SettingsRow>
                ))}
            </SectionCard>
            <Section title={t("editors.checklist.extras")}>
                <SectionCard>
                    <SettingsRow {...parts.courses.row} />
                    <SettingsRow {...parts.coupons.row} />
                </SectionCard>
            </Section>
        </>
    );
};

export default Checklist;
