import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Stack from "../../../components/atoms/Stack/Stack";
import ErrorNotice from "../../../components/molecules/ErrorNotice/ErrorNotice";
import HeartButton from "../../../components/molecules/HeartButton/HeartButton";
import Notice from "../../../components/molecules/Notice/Notice";
import Page from "../../../components/molecules/Page/Page";
import { useBookmarks } from "../../../hooks/useBookmarks";
import { showToast } from "../../../stores/toast";
import { useLayout } from "../../../theme";
import { useFormat } from "../../../utils/useFormat";
import AccessSection from "./AccessSection";
import Actions from "./Actions";
import Coupons from "./Coupons";
import Courses from "./Courses";
import Details from "./Details";
import Gallery, { useGallerySize } from "./Gallery";
import NextTimes from "./NextTimes";
import Photos from "./Photos";
import Reports from "./Reports";
import { BAR_HEIGHT, styles } from "./styles";
import Summary from "./Summary";
import TopBar from "./TopBar";
import { useSearchedVisit } from "./useSearchedVisit";

const RestaurantPage = ({ restaurant, isPreview, error, onRefresh }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useFormat().name(restaurant);
    const { isSaved, toggle } = useBookmarks();
    const { party, date } = useSearchedVisit();
    const { isTablet } = useLayout();
    const [isPastGallery, setPastGallery] = useState(false);
    const galleryEnd = useGallerySize().height - useSafeAreaInsets().top - BAR_HEIGHT;

    const isLive = restaurant.status === "live";
    const isListed = isLive || isPreview;
    const open = (screen, params) =>
        isPreview
            ? showToast(t("restaurant.previewOnly"))
            : navigation.navigate(screen, { restaurantId: restaurant.id, ...params });
    const sectionProps = {
        restaurant,
        isListed,
        open,
        book:
            isListed && restaurant.onlineBooking
                ? (choice) => open("Booking", { party, ...(date && { date }), ...choice })
                : undefined,
    };
    const practicalities = (
        <>
            <AccessSection {...sectionProps} />
            <Details {...sectionProps} />
        </>
    );

    return (
        <>
            <TopBar title={isPastGallery && name}>
                {isLive && (
                    <HeartButton
                        name={name}
                        saved={isSaved(restaurant.id)}
                        onPress={() => toggle(restaurant)}
                    />
                )}
            </TopBar>
            <Page
                wide
                gap={0}
                style={styles.flush}
                footer={<Actions {...sectionProps} />}
                onRefresh={onRefresh}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) =>
                    setPastGallery(nativeEvent.contentOffset.y > galleryEnd)
                }
            >
                <Gallery restaurant={restaurant} />
                <Stack gap={18} style={[styles.body, isTablet && styles.sideBySide]}>
                    <Stack gap={18} fill={isTablet}>
                        <ErrorNotice error={error} onRetry={onRefresh} />
                        {isPreview && <Notice icon="eye" title={t("restaurant.preview")} />}
                        {!isListed && (
                            <Notice
                                tone="pending"
                                title={t("restaurant.gone")}
                                message={t("restaurant.unlistedMessage")}
                            />
                        )}
                        <Summary {...sectionProps} />
                        {isLive && restaurant.onlineBooking && !error && (
                            <NextTimes {...sectionProps} />
                        )}
                        <Coupons {...sectionProps} />
                        <Courses {...sectionProps} />
                        {isTablet && practicalities}
                    </Stack>
                    <Stack gap={18} fill={isTablet}>
                        <Photos photos={restaurant.photos} />
                        <Reports {...sectionProps} />
                        {!isTablet && practicalities}
                    </Stack>
                </Stack>
            </Page>
        </>
    );
};

export default RestaurantPage;
