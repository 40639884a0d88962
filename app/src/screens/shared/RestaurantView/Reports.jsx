import { isApprovedAs } from "@soraseki/domain/roles.js";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Text from "../../../components/atoms/Text/Text";
import ReportCard from "../../../components/molecules/ReportCard/ReportCard";
import Section from "../../../components/molecules/Section/Section";
import { useUser } from "../../../stores/session";

const REPORTS_SHOWN = 3;

const Reports = ({ restaurant: { reports, status }, open }) => {
    const { t } = useTranslation();
    const isLive = status === "live";
    const mayWrite = isApprovedAs(useUser(), "reporter") && isLive;
    if (reports.length === 0 && !mayWrite) return null;
    return (
        <Section
            title={t("restaurant.reports.title")}
            action={
                mayWrite && {
                    title: t("restaurant.reports.write"),
                    onPress: () => open("ReportEditor"),
                }
            }
        >
            {reports.length === 0 && (
                <Card barred>
                    <Text tone="muted">{t("restaurant.reports.none")}</Text>
                </Card>
            )}
            {reports.slice(0, REPORTS_SHOWN).map((report) => (
                <ReportCard key={report.id} report={report} />
            ))}
            {isLive && reports.length > REPORTS_SHOWN && (
                <Button
                    kind="outline"
                    small
                    title={t("restaurant.reports.all")}
                    onPress={() => open("RestaurantReports")}
                />
            )}
        </Section>
    );
};

export default Reports;
