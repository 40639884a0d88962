import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/atoms/Card/Card";
import AccessMap from "../../../components/molecules/AccessMap/AccessMap";
import Section from "../../../components/molecules/Section/Section";
import { useHasMap } from "../../../services/map";
import { styles } from "./styles";

// With no map this is left out: the summary's row also leads to Access.
const AccessSection = ({ restaurant, open }) => {
    const { t } = useTranslation();
    const [hasFailed, setFailed] = useState(false);
    if (!useHasMap() || hasFailed) return null;
    return (
        <Section title={t("restaurant.access")}>
            <Card flush label={t("map.openRoute")} onPress={() => open("Access")}>
                <AccessMap
                    still
                    restaurant={restaurant}
                    onFail={() => setFailed(true)}
                    style={styles.map}
                />
            </Card>
        </Section>
    );
};

export default AccessSection;
