import { useTranslation } from "react-i18next";
import Stack from "../../../components/atoms/Stack/Stack";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Carousel, { CarouselSkeleton } from "./Carousel";
import GenreShortcuts from "./GenreShortcuts";
import Masthead from "./Masthead";
import QuickButtons from "./QuickButtons";
import { styles } from "./styles";
import { useHomeScreen } from "./useHomeScreen";

const Home = ({ navigation }) => {
    const { t } = useTranslation();
    const { home, show, quick } = useHomeScreen();

    const showcase = ({ trending, newest }) =>
        newest.length === 0 ? (
            <EmptyState
                icon="restaurant-outline"
                title={t("search.noRestaurants")}
                message={t("search.noRestaurantsMessage")}
                action={{
                    title: t("search.toAccount"),
                    kind: "outline",
                    onPress: () => navigation.navigate("Account"),
                }}
            />
        ) : (
            <>
                <Carousel
                    large
                    title={t("search.trending")}
                    restaurants={trending}
                    onSeeAll={() => show({ trending: true, reach: "anywhere" })}
                />
                <Carousel
                    title={t("search.newest")}
                    restaurants={newest}
                    onSeeAll={() => show({ sort: "newest", reach: "anywhere" })}
                />
                <GenreShortcuts onPick={(genre) => show({ genres: [genre] })} />
            </>
        );

    return (
        <Stack gap={0} fill>
            <Masthead />
            <Page onRefresh={home.refetch} style={styles.page}>
                <QuickButtons {...quick} />
                <Stack style={styles.column}>
                    <QueryView query={home} loading={<CarouselSkeleton />}>
                        {showcase}
                    </QueryView>
                </Stack>
            </Page>
        </Stack>
    );
};

export default Home;
