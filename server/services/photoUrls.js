// Every upload is stored in two sizes, under these names in the photo folder.
export const photoFiles = (uploadId) => ({ full: `${uploadId}.jpg`, card: `${uploadId}-card.jpg` });

export const PHOTO_PREFIX = "/photos/";

// Paths from the API's root, so that cached records outlive a change of the server's address.
export const photoUrls = (uploadId) => {
    const { full, card } = photoFiles(uploadId);
    return { url: PHOTO_PREFIX + full, cardUrl: PHOTO_PREFIX + card };
};

export const uploadIdIn = (url) => url.match(/\/photos\/(\w+)\.jpg$/)?.[1];
