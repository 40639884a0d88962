import { useState } from "react";
import { useTranslation } from "react-i18next";
import OneOf from "../../../components/molecules/OneOf/OneOf";
import PhotoGrid from "../../../components/molecules/PhotoGrid/PhotoGrid";
import Section from "../../../components/molecules/Section/Section";

const KINDS = ["food", "interior", "exterior"];

const Photos = ({ photos }) => {
    const { t } = useTranslation();
    const [wanted, setWanted] = useState();
    const ofKind = (kind) => photos.filter((photo) => kind === "all" || photo.kind === kind);
    const kinds = KINDS.filter((kind) => ofKind(kind).length > 0);
    const chosen = kinds.includes(wanted) ? wanted : "all";
    if (photos.length < 2) return null;
    return (
        <Section title={t("restaurant.photos.title")}>
            {kinds.length > 1 && (
                <OneOf
                    label={t("restaurant.photos.title")}
                    options={["all", ...kinds]}
                    value={chosen}
                    titleOf={(kind) => t(`restaurant.photos.${kind}`)}
                    onPick={setWanted}
                />
            )}
            <PhotoGrid photos={ofKind(chosen)} most={6} />
        </Section>
    );
};

export default Photos;
