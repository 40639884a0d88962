import { profileSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveRecord } from "../../../queries/listings";
import ToggleField from "../editing/ToggleField";
import BudgetField from "./BudgetField";
import GenresField from "./GenresField";
import LocationFields from "./LocationFields";

const ProfileForm = ({ profile, button, onSaved }) => {
    const { t } = useTranslation();
    const save = useSaveRecord({ collection: "restaurants", id: profile.id });
    const form = useSchemaForm(profileSchemas.whole, {
        defaultValues: profile,
        onSubmit: (values) => save.mutateAsync(values).then(onSaved),
    });
    const { control, setValue } = form;
    const isOnline = useWatch({ control, name: "onlineBooking" });
    const named = (name) => ({ control, name, label: t(`editors.profile.${name}`) });

    return (
        <FormPage form={form} button={button}>
            <FieldGroup title={t("editors.profile.names")}>
                <Field {...named("name")} autoCorrect={false} />
                <Field {...named("nameKana")} hint={t("editors.profile.nameKanaHint")} />
                <Field
                    {...named("nameLatin")}
                    hint={t("editors.profile.nameLatinHint")}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
            </FieldGroup>
            <FieldGroup title={t("editors.profile.cuisine")}>
                <GenresField {...named("genres")} />
                <BudgetField {...named("budgetBand")} />
            </FieldGroup>
            <FieldGroup title={t("editors.profile.contact")}>
                <Field
                    {...named("phone")}
                    hint={t("editors.profile.phoneHint")}
                    placeholder={t("editors.profile.phoneExample")}
                    inputMode="tel"
                />
                <Field {...named("address")} hint={t("editors.profile.addressHint")} />
            </FieldGroup>
            <LocationFields form={form} />
            <SectionCard title={t("editors.profile.booking")}>
                <ToggleField
                    control={control}
                    name="onlineBooking"
                    icon="globe-outline"
                    title={t("editors.profile.online")}
                    subtitle={t("editors.profile.onlineHint")}
                    onChange={() => setValue("instantBooking", false, { shouldDirty: true })}
                />
                <ToggleField
                    control={control}
                    name="instantBooking"
                    icon="flash-outline"
                    title={t("editors.profile.instant")}
                    subtitle={t(
                        isOnline
                            ? "editors.profile.instantHint"
                            : "editors.profile.instantNeedsOnline",
                    )}
                    disabled={!isOnline}
                />
            </SectionCard>
        </FormPage>
    );
};

export default ProfileForm;
