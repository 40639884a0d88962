import { LIMITS } from "@soraseki/domain/limits.js";
import { refusal } from "../../http/refusal.js";

export const noFile = refusal(400, "noFile", {
    en: 'Send the photo as multipart form data, in a field named "file".',
    ja: "写真はマルチパート形式のfileフィールドで送信してください。",
});

export const photoTooLarge = refusal(413, "photoTooLarge", {
    en: `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`,
    ja: `写真のサイズは${LIMITS.photoBytes / 2 ** 20}MBまでです。`,
});

export const tooManyPixels = refusal(413, "tooManyPixels", {
    en: `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    ja: `写真の画素数は${LIMITS.photoPixels / 1e4}万画素までです。`,
});

export const photoDamaged = refusal(422, "photoDamaged", {
    en: "This photo is cut off or damaged. Save it again, or choose another.",
    ja: "写真のデータが途中で切れているか、壊れています。保存し直すか、別の写真を選んでください。",
});

export const notAPicture = refusal(415, "notAPicture", {
    en: "This file is not an image that we can read. Choose a JPEG, PNG or WebP photo.",
    ja: "画像として読み込めないファイルです。JPEG・PNG・WebPの写真を選んでください。",
});

export const unsupportedFormat = refusal(415, "unsupportedFormat", (format) => ({
    en: `${format} images are not accepted. Choose a JPEG, PNG or WebP photo.`,
    ja: `${format}形式の画像は使えません。JPEG・PNG・WebPの写真を選んでください。`,
}));

export const notYourUpload = refusal(422, "notYourUpload", {
    en: "That photo is not one of your uploads, or has expired. Please upload it again.",
    ja: "ご自身でアップロードした写真ではないか、保存期限が切れています。もう一度アップロードしてください。",
});

export const galleryFull = refusal(422, "tooManyPhotos", {
    en: `A restaurant can have at most ${LIMITS.restaurantPhotos} photos. Delete one to add another.`,
    ja: `写真は1店舗につき${LIMITS.restaurantPhotos}枚までです。追加するには、ほかの写真を削除してください。`,
});
