import sharp from "sharp";

// A plain picture, ready for `.jpeg()`, `.png()` and so on.
export const picture = (width = 400, height = 300, background = "tomato") =>
    sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (...look) =>
    picture(...look)
        .jpeg()
        .toBuffer();

// The body of POST /photos.
export const photoForm = (bytes) => {
    const form = new FormData();
    form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return form;
};

export const uploadPhoto = async (api, as) =>
    api.ok("POST /photos", { as, body: photoForm(await jpeg()) });
