import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Footer from "../../../components/molecules/Footer/Footer";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import Screen from "../../../components/molecules/Screen/Screen";
import { useOwnReports } from "../../../queries/reports";
import { useReportDraft } from "../../../stores/reportDraft";
import { useAccount } from "../../../stores/session";
import DraftCard from "./DraftCard";
import OwnReport from "./OwnReport";

const MyReports = ({ navigation }) => {
    const { t } = useTranslation();
    const draft = useReportDraft(useAccount());
    const write = () => navigation.navigate("ReportEditor");
    return (
        <Screen title={t("reports.mine")}>
            <PagedList
                query={useOwnReports()}
                header={draft && <DraftCard draft={draft} onPress={write} />}
                renderItem={(report) => <OwnReport key={report.id} report={report} />}
                empty={
                    draft ? undefined : (
                        <EmptyState
                            icon="newspaper-outline"
                            title={t("reports.none")}
                            message={t("reports.noneNote")}
                        />
                    )
                }
            />
            <Footer>
                <Button
                    icon="create-outline"
                    title={t(draft ? "reports.resume" : "reports.write")}
                    onPress={write}
                />
            </Footer>
        </Screen>
    );
};

export default MyReports;
