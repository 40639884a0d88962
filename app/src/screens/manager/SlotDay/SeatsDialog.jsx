import { slotSeatsSchema } from "@soraseki/domain/schemas/slots.js";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Field from "../../../components/molecules/Field/Field";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useChangeSlot } from "../../../queries/managerSlots";
import { useFormat } from "../../../utils/useFormat";

const SeatsDialog = ({ slot, onClose }) => {
    const { t } = useTranslation();
    const time = useFormat().slotTime(slot.start);
    const change = useChangeSlot(slot);
    const { control, submit, busy, error } = useSchemaForm(slotSeatsSchema, {
        defaultValues: { seatsTotal: slot.seatsTotal },
        onSubmit: (seats) => change.mutateAsync(seats).then(onClose),
    });

    return (
        <ConfirmDialog
            icon="people-outline"
            title={t("slots.seatsAt", { time })}
            confirmTitle={t("common.save")}
            busy={busy}
            error={error}
            onConfirm={submit}
            onClose={onClose}
        >
            <Field
                control={control}
                name="seatsTotal"
                label={t("slots.seatsTotal")}
                hint={t("slots.booked", { count: slot.seatsTaken })}
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={submit}
            />
        </ConfirmDialog>
    );
};

export default SeatsDialog;
