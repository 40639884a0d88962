import { LIMITS } from "@soraseki/domain/limits.js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import LoadingCards from "../../../components/molecules/LoadingCards/LoadingCards";
import Page from "../../../components/molecules/Page/Page";
import QueryView from "../../../components/molecules/QueryView/QueryView";
import Screen from "../../../components/molecules/Screen/Screen";
import Uploads from "../../../components/molecules/Uploads/Uploads";
import { usePhotoUploads } from "../../../hooks/usePhotoUploads";
import { useListing, useSaveRecord } from "../../../queries/listings";
import AddButton from "../editing/AddButton";
import PhotoSheet from "./PhotoSheet";
import PhotoTiles from "./PhotoTiles";

const PhotoManager = ({ route }) => {
    const { t } = useTranslation();
    const { restaurantId } = route.params;
    const query = useListing(restaurantId);
    const photos = query.data?.photos ?? [];
    const attach = useSaveRecord({ collection: "photos", restaurantId });
    const { uploads, pick } = usePhotoUploads({
        restaurantId,
        room: LIMITS.restaurantPhotos - photos.length,
        onUploaded: ({ id }) => attach.mutateAsync({ uploadId: id }),
    });
    const page = useRef(null);
    // The uploads appear above the gallery.
    const add = () => pick().then(() => page.current?.scrollTo({ y: 0 }));
    const [openId, setOpenId] = useState(null);
    const opened = photos.find(({ id }) => id === openId);

    return (
        <Screen title={t("editors.photos.title")}>
            <QueryView query={query} loading={<LoadingCards photo wide />}>
                {() => (
                    <Page
                        ref={page}
                        wide
                        onRefresh={query.refetch}
                        footer={
                            <AddButton
                                title={t("editors.photos.add")}
                                count={photos.length + uploads.length}
                                limit={LIMITS.restaurantPhotos}
                                onPress={add}
                            />
                        }
                    >
                        <Uploads uploads={uploads} />
                        {photos.length > 0 && <PhotoTiles photos={photos} onOpen={setOpenId} />}
                        {photos.length + uploads.length === 0 && (
                            <EmptyState
                                icon="images-outline"
                                title={t("editors.photos.none")}
                                message={t("editors.photos.why", {
                                    limit: LIMITS.restaurantPhotos,
                                })}
                            />
                        )}
                    </Page>
                )}
            </QueryView>
            {opened && (
                <PhotoSheet photo={opened} photos={photos} onClose={() => setOpenId(null)} />
            )}
        </Screen>
    );
};

export default PhotoManager;
