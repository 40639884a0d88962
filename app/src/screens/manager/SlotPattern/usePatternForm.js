import { useNavigation } from "@react-navigation/native";
import { patternSchema } from "@soraseki/domain/schemas/slots.js";
import { suggestPattern, suggestSitting } from "@soraseki/domain/slotSuggestion.js";
import { useEffect } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSavePattern } from "../../../queries/managerSlots";
import { showToast } from "../../../stores/toast";

export const usePatternForm = (restaurantId, { pattern: saved, restaurant: { hours } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saving = useSavePattern(restaurantId);

    // The room's size is never guessed: a wrong guess would sell seats that do not exist.
    const form = useSchemaForm(patternSchema, {
        mode: "onTouched",
        defaultValues: saved ?? suggestPattern(hours, { roomSeats: "" }),
        onSubmit: async (pattern) => {
            await saving.mutateAsync(pattern);
            showToast(t("slots.patternSaved"));
            navigation.popTo("SlotCalendar", { restaurantId });
        },
    });
    const { control, clearErrors } = form;
    const { fields, append, remove, replace } = useFieldArray({ control, name: "sittings" });
    const pattern = patternSchema.safeParse(useWatch({ control })).data;

    // An overlap shows at one field, but may be mended at another.
    const isWhole = Boolean(pattern);
    useEffect(() => {
        if (isWhole) clearErrors();
    }, [isWhole, clearErrors]);

    return {
        form,
        // What has been entered, once it makes a whole pattern.
        pattern,
        sittings: fields,
        addSitting: () =>
            append(suggestSitting(hours, pattern?.sittings ?? []), { shouldFocus: false }),
        removeSitting: remove,
        suggestAgain: () => replace(suggestPattern(hours, form.getValues()).sittings),
    };
};
