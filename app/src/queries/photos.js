import { useMutation } from "@tanstack/react-query";
import { uploadPhoto } from "../api/photos";

export const useUploadPhoto = () =>
    useMutation({ mutationFn: uploadPhoto, meta: { refreshes: [] } });
