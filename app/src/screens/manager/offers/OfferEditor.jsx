import { LIMITS } from "@soraseki/domain/limits.js";
import { useTranslation } from "react-i18next";
import Field from "../../../components/molecules/Field/Field";
import FieldGroup from "../../../components/molecules/FieldGroup/FieldGroup";
import FormPage from "../../../components/molecules/FormPage/FormPage";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import Notice from "../../../components/molecules/Notice/Notice";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveRecord } from "../../../queries/listings";
import EditorScreen from "../editing/EditorScreen";
import { useLeaveSaved } from "../editing/useLeaveSaved";

const OfferForm = ({ kind, listing, offerId, blankTerms, TermFields }) => {
    const { collection, nameField, detailsField, schema } = kind;
    const { t } = useTranslation();
    const offer = listing[collection].find(({ id }) => id === offerId);
    const save = useSaveRecord({ collection, restaurantId: listing.id, id: offer?.id });
    const leaveSaved = useLeaveSaved();
    const form = useSchemaForm(schema, {
        defaultValues: offer ?? { [nameField]: "", [detailsField]: "", ...blankTerms },
        onSubmit: (values) => save.mutateAsync(values).then(leaveSaved),
    });
    const { control } = form;
    return (
        <FormPage form={form}>
            {offer && <HiddenNotice item={offer} />}
            {!!offerId && !offer && (
                <Notice tone="pending" message={t("editors.deletedMeanwhile")} />
            )}
            <FieldGroup title={t(`editors.${collection}.about`)}>
                <Field
                    control={control}
                    name={nameField}
                    label={t(`editors.${collection}.name`)}
                    placeholder={t(`editors.${collection}.nameExample`)}
                />
                <Field
                    control={control}
                    name={detailsField}
                    label={t(`editors.${collection}.details`)}
                    limit={LIMITS.offerDetails}
                    multiline
                />
            </FieldGroup>
            <TermFields control={control} />
            {offer && <Notice message={t("editors.bookingsKeepTerms")} />}
        </FormPage>
    );
};

// Edits the offer that the route names, or else adds one.
const OfferEditor = ({ route, ...form }) => {
    const { t } = useTranslation();
    const { restaurantId, offerId } = route.params;
    return (
        <EditorScreen
            title={t(`editors.${form.kind.collection}.${offerId ? "edit" : "add"}`)}
            restaurantId={restaurantId}
        >
            {(listing) => <OfferForm listing={listing} offerId={offerId} {...form} />}
        </EditorScreen>
    );
};

export default OfferEditor;
