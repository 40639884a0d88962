import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Skeleton from "../../../components/atoms/Skeleton/Skeleton";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ErrorState from "../../../components/molecules/ErrorState/ErrorState";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import Screen from "../../../components/molecules/Screen/Screen";
import { useGallerySize } from "./Gallery";
import RestaurantPage from "./RestaurantPage";
import { styles } from "./styles";
import TopBar from "./TopBar";

// The whole screen, over any query that gives a restaurant's page. In a manager's preview, what
// would leave the page says so instead.
const RestaurantView = ({ query: { data, error, refetch }, isPreview }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const gallerySize = useGallerySize();
    const [recoveries, setRecoveries] = useState(0);

    // The page starts afresh, so that the pictures that failed with it load too.
    const retry = async () => {
        if ((await refetch()).isSuccess) setRecoveries((count) => count + 1);
    };

    if (error && !(data && error.isOffline)) {
        return (
            <Screen title={t("restaurant.title")}>
                {error.status === 404 ? (
                    <EmptyState
                        icon="storefront-outline"
                        title={t("restaurant.gone")}
                        message={t("restaurant.goneMessage")}
                        action={{
                            title: t("restaurant.find"),
                            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
                        }}
                    />
                ) : (
                    <ErrorState error={error} onRetry={refetch} />
                )}
            </Screen>
        );
    }
    return (
        <View style={styles.screen}>
            {data ? (
                <RestaurantPage
                    key={`${data.id}-${recoveries}`}
                    restaurant={data}
                    isPreview={isPreview}
                    error={error}
                    onRefresh={error ? retry : refetch}
                />
            ) : (
                <>
                    <TopBar />
                    <Skeleton {...gallerySize} style={styles.gallery} />
                    <LoadingCards wide />
                </>
            )}
        </View>
    );
};

export default RestaurantView;
