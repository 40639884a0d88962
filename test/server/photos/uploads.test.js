import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { LIMITS } from "@soraseki/domain/limits.js";
import sharp from "sharp";
import { startApi } from "../../support/api.js";
import { jpeg, photoForm, picture, uploadPhoto } from "../../support/pictures.js";

const setUp = (t, options) => {
    const api = startApi(t, options);
    const as = api.given.user({ role: "reporter" });
    const upload = (bytes) => api.call("POST /photos", { as, body: photoForm(bytes) });
    const stored = async (url) => sharp(await api.ok(`GET ${url}`)).metadata();
    return { api, as, upload, stored };
};

// A small JPEG whose frame header claims another size.
const claimingSize = async (width, height) => {
    const bytes = await jpeg();
    const frame = bytes.indexOf("ffc0", 0, "hex");
    bytes.writeUInt16BE(height, frame + 5);
    bytes.writeUInt16BE(width, frame + 7);
    return bytes;
};

const cutOff = async (format) => {
    const raw = { width: 200, height: 200, channels: 3 };
    const whole = await sharp(randomBytes(200 * 200 * 3), { raw })
        .toFormat(format)
        .toBuffer();
    return whole.subarray(0, whole.length / 2);
};

const paddedTo = async (length) => Buffer.concat([await jpeg()], length);

test("a photo comes back upright, with no GPS position", async (t) => {
    const { upload, stored } = setUp(t);
    const sideways = await picture(400, 300)
        .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 41/1 0/1" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    const { body } = await upload(sideways);
    for (const url of [body.url, body.cardUrl]) {
        const { width, height, exif, orientation } = await stored(url);
        assert.deepEqual([width, height, exif, orientation], [300, 400, undefined, undefined]);
    }
});

test("a 12-megapixel photo is stored in a full size and a card size", async (t) => {
    const { upload, stored } = setUp(t);
    const { body } = await upload(await jpeg(4032, 3024));
    assert.equal((await stored(body.url)).width, 2048);
    assert.equal((await stored(body.cardUrl)).width, 800);
});

test("PNG, WebP and a file of exactly the largest size are accepted", async (t) => {
    const { upload, stored } = setUp(t);
    for (const bytes of [
        await picture().png().toBuffer(),
        await picture().webp().toBuffer(),
        await paddedTo(LIMITS.photoBytes),
    ]) {
        assert.equal((await stored((await upload(bytes)).body.url)).format, "jpeg");
    }
});

test("a refusal names its cause and leaves no file behind", async (t) => {
    const { api, upload } = setUp(t);
    for (const [bytes, status, cause] of [
        [await paddedTo(LIMITS.photoBytes + 1), 413, /20 MB/],
        [await claimingSize(10_000, 6001), 413, /60 megapixels/],
        [await claimingSize(60_000, 60_000), 413, /60 megapixels/],
        [await cutOff("jpeg"), 422, /cut off/],
        [await cutOff("png"), 422, /cut off/],
        [await cutOff("webp"), 422, /cut off/],
        ["Dear diary", 415, /not an image/],
        ["", 415, /not an image/],
        ['<?xml version="1.0"?><svg width="9" height="9"/>', 415, /SVG/],
        ["\0\0\0\x18ftypheic\0\0\0\0mif1heic", 415, /HEIC/],
    ]) {
        const answer = await upload(bytes);
        assert.match(answer.body.message, cause);
        assert.equal(answer.status, status);
    }
    assert.deepEqual(readdirSync(api.photoFolder), []);
});

test("a request with no file, or with half a form, is the caller's mistake", async (t) => {
    const { api, as } = setUp(t);
    assert.equal((await api.call("POST /photos", { as, body: {} })).body.code, "noFile");
    const { body } = await api.call("POST /photos", {
        as,
        headers: { "content-type": "multipart/form-data; boundary=edge" },
        body: '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
    });
    assert.equal(body.code, "photoDamaged");
});

test("uploads have a rate limit of their own for each account", async (t) => {
    const { api, as, upload } = setUp(t, { rateLimits: true });
    for (let count = 0; count < 200; count += 1) await api.call("POST /photos", { as });
    assert.equal((await upload(await jpeg())).status, 429);
    assert.ok(await api.ok("GET /me", { as }));
    assert.ok(await uploadPhoto(api, api.given.user({ role: "manager" })));
});
