import { LIMITS } from "@soraseki/domain/limits.js";
import * as ImagePicker from "expo-image-picker";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUploadPhoto } from "../queries/photos";
import { useDevice } from "../services/device";
import { showToast } from "../stores/toast";

let lastKey = 0;

const pickPhotos = (selectionLimit) =>
    ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // The server cannot read HEIC. Android converts it when the quality is below 1, and iOS
        // when asked for this representation.
        quality: 0.9,
        preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });

// Picks photos and uploads them one by one, so that they arrive in the order picked. `room` is how
// many more may be added, not counting `uploads`, which are those under way or failed. Each stays
// in `uploads` until `onUploaded({id, url, cardUrl})` has resolved.
export const usePhotoUploads = ({ room, restaurantId, onUploaded }) => {
    const { t } = useTranslation();
    const { formFile } = useDevice();
    const { mutateAsync: upload } = useUploadPhoto();
    const [uploads, setUploads] = useState([]);
    const queue = useRef(Promise.resolve());
    const [stoppers] = useState(() => new Map());
    useEffect(() => () => stoppers.forEach((stopper) => stopper.abort()), [stoppers]);

    const update = (key, changes) =>
        setUploads((all) => all.map((one) => (one.key === key ? { ...one, ...changes } : one)));

    const remove = (key) => {
        stoppers.get(key)?.abort();
        stoppers.delete(key);
        setUploads((all) => all.filter((one) => one.key !== key));
    };

    const send = ({ key, asset, stored }) => {
        // The server would say the same, but only after the whole file had been sent.
        if (asset.fileSize > LIMITS.photoBytes) {
            const message = t("editors.uploads.tooLarge", {
                megabytes: LIMITS.photoBytes / 2 ** 20,
            });
            update(key, { error: { status: 413, message } });
            return;
        }
        const stopper = new AbortController();
        const { signal } = stopper;
        stoppers.get(key)?.abort();
        stoppers.set(key, stopper);
        update(key, { progress: 0, error: null });

        const onProgress = (progress) => update(key, { progress });
        queue.current = queue.current
            .then(async () => {
                const photo =
                    stored ??
                    (await upload({ file: formFile(asset), restaurantId, signal, onProgress }));
                if (signal.aborted) return;
                update(key, { stored: photo });
                await onUploaded(photo);
                remove(key);
            })
            .catch((error) => signal.aborted || update(key, { error }));
    };

    const left = room - uploads.length;

    const pick = async () => {
        const { assets } = await pickPhotos(left).catch(() => {
            showToast(t("editors.uploads.pickFailed"));
            return {};
        });
        if (!assets) return;
        // Not every picker keeps to the limit that it is given.
        if (assets.length > left) showToast(t("editors.uploads.noRoom", { count: left }));
        const picked = assets.slice(0, left).map((asset) => ({ key: (lastKey += 1), asset }));
        setUploads((all) => [...all, ...picked]);
        picked.forEach(send);
    };

    return {
        canPick: left > 0,
        pick,
        uploads: uploads.map((one) => ({
            ...one,
            retry: () => send(one),
            remove: () => remove(one.key),
        })),
    };
};
