import { zodResolver } from "@hookform/resolvers/zod";
import { explainIssue } from "@soraseki/domain/schemas/issues.js";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { i18n } from "../locales";
import { showToast } from "../stores/toast";

const inReadersLanguage = { error: (issue) => explainIssue(issue, i18n.language) };

// A form checked by one of the domain's schemas. `submit` passes the cleaned values to `onSubmit`.
// What the server refuses shows at its field, or else is the `error` for an ErrorNotice.
export const useSchemaForm = (schema, { onSubmit, ...options }) => {
    const form = useForm({ resolver: zodResolver(schema, inReadersLanguage), ...options });
    const [error, setError] = useState(null);
    const underWay = useRef(false);
    const isShown = useRef(false);
    useEffect(() => {
        isShown.current = true;
        return () => {
            isShown.current = false;
        };
    }, []);

    const showFailure = (failure) => {
        // The form was left while a slow save was under way.
        if (!isShown.current)
            return showToast(i18n.t("common.notSaved", { cause: failure.message }));
        const atFields = Object.entries(failure.fields ?? {}).filter(
            ([name]) => form.getValues(name) !== undefined,
        );
        for (const [name, message] of atFields) form.setError(name, { message });
        if (atFields.length === 0) setError(failure);
    };

    const submit = async () => {
        // A second tap, or the return key, can arrive before the button shows as busy.
        if (underWay.current) return;
        underWay.current = true;
        setError(null);
        await form
            .handleSubmit((values) => onSubmit(values))()
            .catch(showFailure);
        underWay.current = false;
    };

    return { ...form, submit, error, busy: form.formState.isSubmitting };
};
