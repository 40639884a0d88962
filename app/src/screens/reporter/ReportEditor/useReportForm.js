import { useNavigation } from "@react-navigation/native";
import { LIMITS } from "@soraseki/domain/limits.js";
import { reportSchema } from "@soraseki/domain/schemas/reports.js";
import { japanDate } from "@soraseki/domain/time.js";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePhotoUploads } from "../../../hooks/usePhotoUploads";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { usePublishReport } from "../../../queries/reports";
import { currentTime } from "../../../stores/clock";
import { dropReportDraft, keepReportDraft, storedReportDraft } from "../../../stores/reportDraft";
import { useAccount } from "../../../stores/session";
import { showToast } from "../../../stores/toast";

const schema = reportSchema(currentTime);

// The draft keeps enough of the restaurant to show it with no network.
const about = ({ id, name, nameLatin, cover, genres, nearestStation }) => ({
    restaurantId: id,
    restaurant: { id, name, nameLatin, cover, genres, nearestStation },
});

const blankReport = (subject) => ({
    restaurantId: "",
    restaurant: null,
    title: "",
    body: "",
    photos: [],
    visitDate: japanDate(currentTime()),
    ...(subject && about(subject)),
});

const isBegun = ({ title, body, photos }) => Boolean(title.trim() || body.trim() || photos.length);

// `subject` is the restaurant whose page the reporter came from, if any.
export const useReportForm = (subject) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const account = useAccount();
    const publish = usePublishReport();
    const [defaultValues] = useState(() => storedReportDraft(account) ?? blankReport(subject));

    const form = useSchemaForm(schema, {
        defaultValues,
        onSubmit: async (report) => {
            await publish.mutateAsync({ ...report, photoUrls: photos.map(({ url }) => url) });
            dropReportDraft(account);
            showToast(t("reports.published"));
            if (navigation.isFocused()) navigation.goBack();
        },
    });
    const { control, getValues, setValue, subscribe } = form;
    const [restaurant, photos] = useWatch({ control, name: ["restaurant", "photos"] });

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) =>
                    keepReportDraft(account, isBegun(values) ? { ...values } : undefined),
            }),
        [subscribe, account],
    );

    const { uploads, pick, canPick } = usePhotoUploads({
        room: LIMITS.reportPhotos - photos.length,
        onUploaded: (photo) => setValue("photos", [...getValues("photos"), photo]),
    });

    return {
        form,
        restaurant,
        hasDraft: useWatch({ control, compute: isBegun }),
        gallery: {
            photos,
            uploads,
            onAdd: canPick && pick,
            onRemove: ({ id }) =>
                setValue(
                    "photos",
                    photos.filter((photo) => photo.id !== id),
                ),
        },
        choose: (chosen) => {
            for (const [name, value] of Object.entries(about(chosen))) setValue(name, value);
            form.clearErrors("restaurantId");
        },
        discard: () => {
            for (const { remove } of uploads) remove();
            form.reset(blankReport(subject));
        },
    };
};
