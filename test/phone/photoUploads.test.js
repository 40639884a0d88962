import { beforeEach, expect, jest, test } from "@jest/globals";
import { LIMITS } from "@soraseki/domain/limits.js";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { formFile } from "../../app/device/formFile";
import { usePhotoUploads } from "../../app/src/hooks/usePhotoUploads";
import "../../app/src/locales";
import { DeviceContext } from "../../app/src/services/device";
import { useToast } from "../../app/src/stores/toast";

const mockUpload = jest.fn(async ({ file }) => ({ id: file.uri }));

jest.mock("../../app/src/queries/photos", () => ({
    useUploadPhoto: () => ({ mutateAsync: mockUpload }),
}));
jest.mock("expo-image-picker", () => ({
    ...jest.requireActual("expo-image-picker"),
    launchImageLibraryAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

const wrapper = ({ children }) => <DeviceContext value={{ formFile }}>{children}</DeviceContext>;

const picking = async (assets, options) => {
    launchImageLibraryAsync.mockResolvedValue({ assets });
    const { result } = renderHook(() => usePhotoUploads({ room: 2, ...options }), { wrapper });
    await act(result.current.pick);
    return result;
};

test("the picker is asked for no HEIC, and photos past the room are left out with a word", async () => {
    const onUploaded = jest.fn();
    await picking([{ uri: "a" }, { uri: "b" }, { uri: "c" }], { onUploaded });
    await waitFor(() => expect(onUploaded.mock.calls).toEqual([[{ id: "a" }], [{ id: "b" }]]));
    expect(useToast.getState().message).toMatch("only 2 more photos");
    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
        selectionLimit: 2,
        preferredAssetRepresentationMode: "compatible",
    });
});

test("a file over the size limit is refused without being sent", async () => {
    const result = await picking([{ uri: "a", fileSize: LIMITS.photoBytes + 1 }]);
    expect(result.current.uploads[0].error.message).toMatch("20 MB");
    expect(mockUpload).not.toHaveBeenCalled();
});

test("when only attaching failed, Retry does not send the file again", async () => {
    const onUploaded = jest.fn().mockRejectedValueOnce(new Error("No connection"));
    const result = await picking([{ uri: "a" }], { onUploaded });
    await waitFor(() => expect(result.current.uploads[0].error).toBeTruthy());
    await act(async () => result.current.uploads[0].retry());
    await waitFor(() => expect(result.current.uploads).toEqual([]));
    expect(onUploaded).toHaveBeenCalledTimes(2);
    expect(mockUpload).toHaveBeenCalledTimes(1);
});
