import { japanDate } from "@soraseki/domain/time.js";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import Screen from "../../../components/molecules/Screen/Screen";
import { useBookmarks } from "../../../hooks/useBookmarks";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useSavedRestaurants } from "../../../queries/bookmarks";
import { useNow } from "../../../stores/clock";
import { useUser } from "../../../stores/session";
import SavedCard from "./SavedCard";

const Saved = ({ navigation }) => {
    const { t } = useTranslation();
    const user = useUser();
    const today = useNow(japanDate);
    const { isSaved, toggle } = useBookmarks();
    const query = useSavedRestaurants();
    useRefreshOnReturn(query);

    const empty = (
        <EmptyState
            icon="heart-outline"
            title={t("restaurant.saved.none")}
            message={t("restaurant.saved.noneMessage")}
            action={{
                title: t(user ? "restaurant.find" : "auth.signIn"),
                onPress: () => navigation.navigate(user ? "Home" : "SignIn"),
            }}
        />
    );

    const card = (restaurant) => {
        const { id: restaurantId } = restaurant;
        return (
            <SavedCard
                restaurant={restaurant}
                today={today}
                saved={isSaved(restaurantId)}
                onToggle={() => toggle(restaurant)}
                onOpen={() => navigation.navigate("Restaurant", { restaurantId })}
                onCoupon={(couponId) => navigation.navigate("Coupon", { restaurantId, couponId })}
            />
        );
    };

    return (
        <Screen isTab title={t("common.tabs.Saved")}>
            {user ? (
                <PagedList
                    query={query}
                    renderItem={card}
                    empty={empty}
                    loading={<LoadingCards wide count={5} />}
                />
            ) : (
                empty
            )}
        </Screen>
    );
};

export default Saved;
