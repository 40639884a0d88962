import { LIMITS } from "@soraseki/domain/limits.js";
import { DECISION_SCHEMAS } from "@soraseki/domain/schemas/admin.js";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import Field from "../../../components/molecules/Field/Field";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useDecide } from "../../../queries/admin";
import { showToast } from "../../../stores/toast";
import { DECISIONS } from "./decisions";

const NO_FIELDS = z.object({});

const DecisionDialog = ({ kind, record: { id, role }, name, decision, onClose }) => {
    const { t } = useTranslation();
    const { mutateAsync } = useDecide();
    const { icon, danger } = DECISIONS[decision];
    const schema = DECISION_SCHEMAS[decision];
    const say = (part) => t(`admin.${decision}.${part}`, { name, context: role ?? kind });
    const { control, submit, busy, error } = useSchemaForm(schema ?? NO_FIELDS, {
        defaultValues: { reason: "" },
        onSubmit: async ({ reason }) => {
            await mutateAsync({ kind, id, decision, reason });
            showToast(say("done"));
            onClose();
        },
    });
    return (
        <ConfirmDialog
            icon={icon}
            danger={danger}
            title={say("question")}
            message={say("effect")}
            confirmTitle={say("verb")}
            busy={busy}
            error={error}
            onConfirm={submit}
            onClose={() => busy || onClose()}
        >
            {schema && (
                <Field
                    control={control}
                    name="reason"
                    label={say("reason")}
                    hint={say("readBy")}
                    limit={LIMITS.reason}
                    multiline
                    rows={2}
                />
            )}
        </ConfirmDialog>
    );
};

export default DecisionDialog;
