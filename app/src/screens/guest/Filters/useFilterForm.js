import { filterFormSchema } from "@soraseki/domain/schemas/search.js";
import { useWatch } from "react-hook-form";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useKeywords } from "../../../hooks/useSearchText";
import { changeFilters, DEFAULT_FILTERS, useFilters } from "../../../stores/filters";

export const useFilterForm = (onApplied) => {
    const { control, setValue, submit } = useSchemaForm(filterFormSchema, {
        // The area picker changes the stored filters while this form waits behind it.
        values: useFilters(),
        resetOptions: { keepDirtyValues: true },
        onSubmit: (filters) => {
            changeFilters(filters);
            onApplied();
        },
    });
    const filters = useWatch({ control });
    const { settled } = useKeywords(filters.q);

    const change = (changes) => {
        for (const [name, value] of Object.entries(changes))
            setValue(name, value, { shouldDirty: true });
    };

    return {
        control,
        filters,
        counted: { ...filters, q: settled },
        change,
        reset: () => change(DEFAULT_FILTERS),
        submit,
    };
};
