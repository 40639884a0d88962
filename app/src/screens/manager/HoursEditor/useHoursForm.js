import { scheduleSchema } from "@soraseki/domain/schemas/restaurants.js";
import { useEffect } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveSchedule } from "../../../queries/listings";
import { WEEKDAYS } from "../../../utils/useFormat";

const LUNCH = { opens: "11:30", closes: "14:00" };
const DINNER = { opens: "17:00", closes: "23:00" };

export const USUAL_WEEKS = {
    lunchAndDinner: { icon: "restaurant-outline", periods: [LUNCH, DINNER] },
    dinner: { icon: "wine-outline", periods: [DINNER] },
    allDay: { icon: "sunny-outline", periods: [{ opens: "11:00", closes: "22:00" }] },
    late: { icon: "moon-outline", periods: [{ opens: "18:00", closes: "02:00" }] },
};

// The form keeps the API's flat list of periods, so that each error lands on its own field.
export const useHoursForm = ({ id, hours, closedDates }, onSaved) => {
    const save = useSaveSchedule(id);
    const form = useSchemaForm(scheduleSchema, {
        defaultValues: { hours, closedDates },
        onSubmit: (schedule) => save.mutateAsync(schedule).then(onSaved),
    });
    const { control, getValues, trigger, formState } = form;
    const { fields, append, remove, replace } = useFieldArray({ control, name: "hours" });

    // An overlap shows on one period, but may be mended by changing the other.
    const typed = useWatch({ control, name: "hours" });
    const { isSubmitted } = formState;
    useEffect(() => {
        if (isSubmitted) trigger();
    }, [typed, isSubmitted, trigger]);

    const setDays = (weekdays, periods) =>
        replace([
            ...getValues("hours").filter(({ weekday }) => !weekdays.includes(weekday)),
            ...weekdays.flatMap((weekday) => periods.map((period) => ({ ...period, weekday }))),
        ]);

    const periodsOn = (weekday) =>
        getValues("hours").filter((period) => period.weekday === weekday);

    const likeAnotherDay = () => (fields.length > 0 ? periodsOn(fields[0].weekday) : [DINNER]);

    const dayOf = (weekday) => ({
        weekday,
        periods: fields
            .map((field, index) => ({
                ...field,
                name: `hours.${index}`,
                remove: () => remove(index),
            }))
            .filter((period) => period.weekday === weekday),
        setOpen: (isOpen) => setDays([weekday], isOpen ? likeAnotherDay() : []),
        addPeriod: () => append({ weekday, opens: "", closes: "" }),
        copyTo: (weekdays) => setDays(weekdays, periodsOn(weekday)),
    });

    return {
        form,
        days: WEEKDAYS.map(dayOf),
        isBlank: fields.length === 0,
        fillWeek: (periods) => setDays(WEEKDAYS, periods),
    };
};
