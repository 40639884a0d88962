import { useNavigation } from "@react-navigation/native";
import { patternSchema } from "@soraseki/domain/schemas/slots.js";
import { suggestPattern, suggestSitting } from "@soraseki/domain/slotSuggestion.js";
import { useEffect } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSavePattern } from "../../../queries/managerSlots";
import { useLeaveSaved } from "../editing/useLeaveSaved";

export const usePatternForm = (restaurantId, { pattern: saved, restaurant: { hours } }) => {
    const navigation = useNavigation();
    const saving = useSavePattern(restaurantId);
    const leaveSaved = useLeaveSaved({
        message: "slots.patternSaved",
        leave: () => navigation.popTo("SlotCalendar", { restaurantId }),
    });

    // The room's size is never guessed: a wrong guess would sell seats that do not exist.
    const form = useSchemaForm(patternSchema, {
        mode: "onTouched",
        defaultValues: saved ?? suggestPattern(hours, { roomSeats: "" }),
        onSubmit: (pattern) => saving.mutateAsync(pattern).then(leaveSaved),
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
