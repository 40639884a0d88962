import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useListing, useListings } from "../../../queries/listings";
import DeleteDialog from "../editing/DeleteDialog";
import Dashboard from "./Dashboard";
import FirstSteps from "./FirstSteps";
import RestaurantSheet from "./RestaurantSheet";

// How often a restaurant that waits for an admin is looked at again.
const REVIEW_CHECK = 15_000;

const ManagerDashboard = ({ route, navigation }) => {
    const { t } = useTranslation();
    const listings = useListings();
    const restaurantId = route.params?.restaurantId ?? listings.data?.items[0]?.id;
    const isInView = useIsFocused();
    const listing = useListing(restaurantId, {
        enabled: Boolean(restaurantId),
        refetchInterval: ({ state }) =>
            isInView && state.data?.status === "pending" && REVIEW_CHECK,
    });
    useRefreshOnReturn(listing);
    const [switching, setSwitching] = useState(false);
    const [deleting, setDeleting] = useState(null);
    const show = (id) => {
        setDeleting(null);
        navigation.setParams({ restaurantId: id });
    };
    const add = () => navigation.navigate("NewRestaurant");

    return (
        <Screen title={t("editors.dashboard.title")}>
            <QueryView
                query={restaurantId ? listing : listings}
                loading={<LoadingCards photo count={2} />}
            >
                {() =>
                    restaurantId ? (
                        <Dashboard
                            key={restaurantId}
                            listing={listing.data}
                            onRefresh={listing.refetch}
                            onSwitch={() => setSwitching(true)}
                            onDelete={setDeleting}
                        />
                    ) : (
                        <FirstSteps onStart={add} />
                    )
                }
            </QueryView>
            {switching && (
                <RestaurantSheet
                    listings={listings}
                    chosenId={restaurantId}
                    onChoose={show}
                    onAdd={add}
                    onClose={() => setSwitching(false)}
                />
            )}
            {deleting && (
                <DeleteDialog
                    collection="restaurants"
                    {...deleting}
                    onDeleted={show}
                    onClose={() => setDeleting(null)}
                />
            )}
        </Screen>
    );
};

export default ManagerDashboard;
