import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDeletePattern } from "../../../queries/managerSlots";
import { dotted } from "../../../utils/useFormat";
import { useSittingWords } from "../../../utils/useSittingWords";

const PatternSummary = ({ restaurantId, pattern: { roomSeats, sittings } }) => {
    const { t } = useTranslation();
    const words = useSittingWords();
    const deletion = useDeletePattern(restaurantId);
    const [asking, setAsking] = useState(false);
    const close = () => {
        setAsking(false);
        deletion.reset();
    };

    return (
        <>
            <SectionCard title={dotted(t("slots.pattern"), t("slots.seats", { count: roomSeats }))}>
                {sittings.map((sitting, index) => (
                    <SettingsRow
                        key={index}
                        title={words.name(sitting)}
                        subtitle={words.days(sitting.weekdays)}
                        figure={t("slots.seatings", sitting)}
                    />
                ))}
            </SectionCard>
            <Button
                kind="dangerOutline"
                small
                title={t("slots.deletePattern")}
                onPress={() => setAsking(true)}
            />
            <ConfirmDialog
                visible={asking}
                danger
                icon="trash-outline"
                title={t("slots.deletePatternQuestion")}
                message={t("slots.deletePatternMessage")}
                confirmTitle={t("common.delete")}
                busy={deletion.isPending}
                error={deletion.error}
                onConfirm={() => deletion.mutate(undefined, { onSuccess: close })}
                onClose={close}
            />
        </>
    );
};

export default PatternSummary;
