import { useState } from "react";
import { useTranslation } from "react-i18next";
import PhotoViewer from "./PhotoViewer";

// Render `viewer`, and spread `opening(index)` over whatever opens that photo.
export const usePhotoViewer = (photos) => {
    const { t } = useTranslation();
    const [first, setFirst] = useState(null);
    return {
        opening: (index) => ({
            label: t("restaurant.photos.numbered", { number: index + 1, total: photos.length }),
            onPress: () => setFirst(index),
        }),
        viewer: first !== null && photos.length > 0 && (
            <PhotoViewer photos={photos} first={first} onClose={() => setFirst(null)} />
        ),
    };
};
