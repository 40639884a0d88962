import { useState } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/atoms/Chip/Chip";
import Row from "../../../components/atoms/Row/Row";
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
                <Row
                    gap={0}
                    wrap
                    role="radiogroup"
                    aria-label={t("restaurant.photos.title")}
                    style={{ columnGap: 6 }}
                >
                    {["all", ...kinds].map((kind) => (
                        <Chip
                            key={kind}
                            role="radio"
                            title={t(`restaurant.photos.${kind}`)}
                            on={kind === chosen}
                            onPress={() => setWanted(kind)}
                        />
                    ))}
                </Row>
            )}
            <PhotoGrid photos={ofKind(chosen)} most={6} />
        </Section>
    );
};

export default Photos;
