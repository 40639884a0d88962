import { isApprovedAs } from "@soraseki/domain/roles.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Notice from "../../../components/molecules/Notice/Notice";
import Page from "../../../components/molecules/Page/Page";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useAccount } from "../../../stores/session";

const STEP_ICONS = {
    describe: "create-outline",
    fill: "images-outline",
    publish: "rocket-outline",
};

const FirstSteps = ({ onStart }) => {
    const { t } = useTranslation();
    return (
        <Page
            footer={
                <Button icon="add" title={t("editors.restaurants.addFirst")} onPress={onStart} />
            }
        >
            <EmptyState
                icon="storefront-outline"
                title={t("editors.first.title")}
                message={t("editors.first.message")}
            />
            <SectionCard title={t("editors.first.steps")}>
                {Object.entries(STEP_ICONS).map(([step, icon]) => (
                    <SettingsRow
                        key={step}
                        icon={icon}
                        title={t(`editors.first.${step}`)}
                        subtitle={t(`editors.first.${step}Hint`)}
                    />
                ))}
            </SectionCard>
            {!isApprovedAs(useAccount(), "manager") && (
                <Notice
                    tone="pending"
                    icon="hourglass"
                    title={t("editors.first.underReview")}
                    message={t("editors.first.underReviewHint")}
                />
            )}
        </Page>
    );
};

export default FirstSteps;
