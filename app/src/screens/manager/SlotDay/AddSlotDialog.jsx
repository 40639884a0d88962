import { newSlotSchema } from "@soraseki/domain/schemas/slots.js";
import { diningInstant } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Field from "../../../components/molecules/Field/Field";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useAddSlot } from "../../../queries/managerSlots";
import { useNow } from "../../../stores/clock";
import { showToast } from "../../../stores/toast";
import { useFormat } from "../../../utils/useFormat";

const AddSlotDialog = ({ restaurantId, day, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const addition = useAddSlot(restaurantId);
    const { control, submit, busy, error } = useSchemaForm(newSlotSchema(day, useNow()), {
        defaultValues: { time: "", seatsTotal: "" },
        onSubmit: async ({ time, seatsTotal }) => {
            const start = new Date(diningInstant(day.date, time)).toISOString();
            await addition.mutateAsync({ start, seatsTotal });
            showToast(t("slots.slotAdded", { time: format.slotTime(start) }));
            onClose();
        },
    });

    return (
        <ConfirmDialog
            icon="time-outline"
            title={t("slots.addSlotOn", { date: format.date(day.date) })}
            confirmTitle={t("slots.add")}
            busy={busy}
            error={error}
            onConfirm={submit}
            onClose={onClose}
        >
            <Field
                control={control}
                name="time"
                label={t("slots.time")}
                hint={t("slots.timeHint")}
                inputMode="numeric"
                autoFocus
            />
            <Field
                control={control}
                name="seatsTotal"
                label={t("slots.seatsTotal")}
                hint={t("slots.extraSeatsHint")}
                inputMode="numeric"
                onSubmitEditing={submit}
            />
        </ConfirmDialog>
    );
};

export default AddSlotDialog;
