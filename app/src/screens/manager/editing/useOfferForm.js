import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSaveRecord } from "../../../queries/listings";
import { useLeaveSaved } from "./useLeaveSaved";

// Edits the course or coupon with this `offerId`, or else adds one, starting from `blank`.
export const useOfferForm = ({ listing, offerId, collection, schemas, blank }) => {
    const offer = listing[collection].find(({ id }) => id === offerId);
    const save = useSaveRecord({ collection, restaurantId: listing.id, id: offer?.id });
    const leaveSaved = useLeaveSaved();
    return useSchemaForm(schemas.whole, {
        defaultValues: offer ?? blank,
        onSubmit: (values) => save.mutateAsync(values).then(leaveSaved),
    });
};
