import { pointsFor, VOUCHER } from "@soraseki/domain/points.js";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import Footer from "../../../components/molecules/Footer/Footer";
import PagedList from "../../../components/molecules/PagedList/PagedList";
import PointEntryCard from "../../../components/molecules/PointEntryCard/PointEntryCard";
import PointsBanner from "../../../components/molecules/PointsBanner/PointsBanner";
import Screen from "../../../components/molecules/Screen/Screen";
import Segments from "../../../components/molecules/Segments/Segments";
import VoucherCard from "../../../components/molecules/VoucherCard/VoucherCard";
import { usePoints, useVouchers } from "../../../queries/points";
import { useAccount } from "../../../stores/session";
import { useFormat } from "../../../utils/useFormat";
import ConvertButton from "./ConvertButton";

const Points = ({ navigation, route }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [history, vouchers] = [usePoints(), useVouchers()];
    const { pointsBalance } = useAccount();
    const balance = history.data?.balance ?? pointsBalance;
    const shown = route.params?.tab ?? "history";
    const show = (tab) => navigation.setParams({ tab });

    const list =
        shown === "vouchers"
            ? {
                  query: vouchers,
                  renderItem: (voucher) => <VoucherCard voucher={voucher} />,
                  empty: (
                      <EmptyState
                          icon="gift-outline"
                          title={t("points.noVouchers")}
                          message={t("points.noVouchersNote", {
                              points: VOUCHER.points,
                              value: format.yen(VOUCHER.valueYen),
                          })}
                      />
                  ),
              }
            : {
                  query: history,
                  numColumns: 1,
                  renderItem: (entry) => <PointEntryCard entry={entry} />,
                  empty: (
                      <EmptyState
                          icon="sparkles-outline"
                          title={t("points.noHistory")}
                          message={t("points.noHistoryNote", { points: pointsFor(1) })}
                          action={{
                              kind: "outline",
                              title: t("booking.findTable"),
                              onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
                          }}
                      />
                  ),
              };

    return (
        <Screen title={t("points.title")}>
            <Segments
                options={["history", "vouchers"].map((value) => ({
                    value,
                    title: t(`points.tabs.${value}`),
                }))}
                value={shown}
                onChange={show}
            />
            <PagedList key={shown} header={<PointsBanner balance={balance} />} {...list} />
            {history.data && (
                <Footer>
                    <ConvertButton balance={balance} onConverted={() => show("vouchers")} />
                </Footer>
            )}
        </Screen>
    );
};

export default Points;
