import { LIMITS } from "@soraseki/domain/limits.js";
import { declineSchema, restaurantCancelSchema } from "@soraseki/domain/schemas/bookings.js";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Field from "../../../components/molecules/Field/Field";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useChangeGuestBooking } from "../../../queries/incoming";
import { dotted, useFormat } from "../../../utils/useFormat";
import { useGuestName } from "../../../utils/useGuestName";

const QUESTIONS = {
    decline: { icon: "close-circle-outline", reasonLabel: "incoming.optionalReason" },
    noShow: { icon: "person-remove-outline" },
    restaurantCancel: {
        icon: "calendar-clear-outline",
        reasonLabel: "incoming.reason",
        schema: restaurantCancelSchema,
    },
};

const ChangeDialog = ({ booking: { id, start, guest, partySize }, change, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const nameOf = useGuestName();
    const visit = dotted(format.slotDateTime(start), format.people(partySize));
    const { icon, reasonLabel, schema = declineSchema } = QUESTIONS[change];
    const { mutateAsync } = useChangeGuestBooking();
    const { control, submit, busy, error } = useSchemaForm(schema, {
        defaultValues: { reason: "" },
        onSubmit: ({ reason }) => mutateAsync({ id, change, reason }, { onSuccess: onClose }),
    });
    return (
        <ConfirmDialog
            danger
            icon={icon}
            title={t(`incoming.${change}.question`)}
            message={[nameOf(guest), visit, t("incoming.isFinal")].join("\n")}
            cancelTitle={t("incoming.goBack")}
            confirmTitle={t(`incoming.${change}.yes`)}
            busy={busy}
            error={error}
            onConfirm={submit}
            onClose={() => busy || onClose()}
        >
            {reasonLabel && (
                <Field
                    control={control}
                    name="reason"
                    label={t(reasonLabel)}
                    limit={LIMITS.reason}
                    multiline
                    rows={2}
                />
            )}
        </ConfirmDialog>
    );
};

export default ChangeDialog;
