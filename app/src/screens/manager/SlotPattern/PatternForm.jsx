import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Stack from "../../../components/atoms/Stack/Stack";
import Field from "../../../components/molecules/Field/Field";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import Notice from "../../../components/molecules/Notice/Notice";
import Section from "../../../components/molecules/Section/Section";
import { dotted } from "../../../utils/useFormat";
import { useIsAbroad } from "../../../utils/useIsAbroad";
import SittingCard from "./SittingCard";
import { usePatternForm } from "./usePatternForm";

const PatternForm = ({ restaurantId, calendar }) => {
    const { t } = useTranslation();
    const isAbroad = useIsAbroad();
    const { form, pattern, sittings, addSitting, removeSitting, suggestAgain } = usePatternForm(
        restaurantId,
        calendar,
    );
    const { control } = form;
    const { hours } = calendar.restaurant;
    const editedDays = calendar.days.filter(({ edited }) => edited).length;
    const title = calendar.pattern
        ? t("slots.savePattern")
        : t("slots.openSlots", { days: LIMITS.daysAhead });

    return (
        <FormPage form={form} button={{ title }}>
            <Card>
                <Field
                    control={control}
                    name="roomSeats"
                    icon="people-outline"
                    label={t("slots.roomSeats")}
                    hint={t("slots.roomSeatsHint")}
                    inputMode="numeric"
                />
            </Card>
            <Section
                title={dotted(t("slots.sittings"), isAbroad && t("common.japanTime"))}
                action={hours.length > 0 && { title: t("slots.suggest"), onPress: suggestAgain }}
            >
                <Stack>
                    {sittings.map(({ id }, index) => (
                        <SittingCard
                            key={id}
                            control={control}
                            index={index}
                            pattern={pattern}
                            hours={hours}
                            onRemove={sittings.length > 1 && (() => removeSitting(index))}
                        />
                    ))}
                </Stack>
            </Section>
            {sittings.length < LIMITS.sittings && (
                <Button
                    kind="outline"
                    small
                    icon="add"
                    title={t("slots.addSitting")}
                    onPress={addSitting}
                />
            )}
            {(calendar.pattern || editedDays > 0) && (
                <Notice message={t("slots.leftAlone", { count: editedDays })} />
            )}
        </FormPage>
    );
};

export default PatternForm;
