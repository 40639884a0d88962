import { useNavigation } from "@react-navigation/native";
import { LIMITS } from "@soraseki/domain/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import HiddenNotice from "../../../components/molecules/HiddenNotice/HiddenNotice";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useListing } from "../../../queries/listings";
import AddButton from "./AddButton";
import DeleteDialog from "./DeleteDialog";

// A restaurant's courses or its coupons. `Outline` shows one, and `editor` names its screen.
const OfferList = ({ restaurantId, collection, icon, editor, nameOf, Outline }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useListing(restaurantId);
    const [deleting, setDeleting] = useState(null);
    const edit = (offerId) => navigation.navigate(editor, { restaurantId, offerId });

    const card = (offer) => {
        const name = nameOf(offer);
        return (
            <Card key={offer.id} barred>
                <Outline offer={offer} />
                <HiddenNotice item={offer} />
                <Row align="stretch">
                    <Button
                        kind="dangerOutline"
                        small
                        fill
                        title={t("common.delete")}
                        label={t("editors.deleteNamed", { name })}
                        onPress={() => setDeleting({ id: offer.id, name })}
                    />
                    <Button
                        kind="outline"
                        small
                        fill
                        title={t("editors.edit")}
                        label={t("editors.editNamed", { name })}
                        onPress={() => edit(offer.id)}
                    />
                </Row>
            </Card>
        );
    };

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
                        {offers.map(card)}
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
