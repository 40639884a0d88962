import { useNavigation } from "@react-navigation/native";
import { LIMITS } from "@soraseki/domain/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useListing } from "../../../queries/listings";
import AddButton from "../editing/AddButton";
import DeleteDialog from "../editing/DeleteDialog";
import OfferCard from "./OfferCard";

const OfferList = ({ kind, restaurantId, Terms }) => {
    const { collection, icon, editor } = kind;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useListing(restaurantId);
    const [deleting, setDeleting] = useState(null);
    const edit = (offerId) => navigation.navigate(editor, { restaurantId, offerId });

    return (
        <Screen title={t(`editors.${collection}.title`)}>
            <QueryView query={query}>
                {({ [collection]: offers }) => (
                    <Page
                        onRefresh={query.refetch}
                        footer={
                            <AddButton
                                title={t(`editors.${collection}.add`)}
                                count={offers.length}
                                limit={LIMITS[collection]}
                                onPress={edit}
                            />
                        }
                    >
                        {offers.map((offer) => (
                            <OfferCard
                                key={offer.id}
                                kind={kind}
                                offer={offer}
                                onEdit={edit}
                                onDelete={setDeleting}
                            >
                                <Terms offer={offer} />
                            </OfferCard>
                        ))}
                        {offers.length === 0 && (
                            <EmptyState
                                icon={icon}
                                title={t(`editors.${collection}.none`)}
                                message={t(`editors.${collection}.why`)}
                            />
                        )}
                    </Page>
                )}
            </QueryView>
            {deleting && (
                <DeleteDialog
                    collection={collection}
                    {...deleting}
                    onClose={() => setDeleting(null)}
                />
            )}
        </Screen>
    );
};

export default OfferList;
