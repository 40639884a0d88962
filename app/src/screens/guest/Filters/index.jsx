import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import Field from "../../../components/molecules/Field/Field";
import Page from "../../../components/molecules/Page/Page";
import Screen from "../../../components/molecules/Screen/Screen";
import Section from "../../../components/molecules/Section/Section";
import { useFirstPosition } from "../../../hooks/useLocate";
import AreaChoice from "../../shared/FilterChoices/AreaChoice";
import BudgetChoice from "../../shared/FilterChoices/BudgetChoice";
import GenreChoice from "../../../components/molecules/GenreChoice/GenreChoice";
import PartyChoice from "../../shared/FilterChoices/PartyChoice";
import ShowButton from "../../shared/FilterChoices/ShowButton";
import ToggleChoices from "../../shared/FilterChoices/ToggleChoices";
import { useFilterForm } from "./useFilterForm";
import WhenChoice from "../../shared/FilterChoices/WhenChoice";

const SECTIONS = [
    ["search.area", AreaChoice],
    ["search.when", WhenChoice],
    ["common.partySize", PartyChoice],
    ["search.genres", GenreChoice],
    ["search.budgetEach", BudgetChoice],
    ["search.options", ToggleChoices],
];

// With `inPlace` it returns to the list or map that opened it.
const Filters = ({ navigation, route }) => {
    const { t } = useTranslation();
    useFirstPosition();
    const { control, filters, counted, change, reset, submit } = useFilterForm(() =>
        route.params?.inPlace ? navigation.goBack() : navigation.replace("Results"),
    );
    return (
        <Screen title={t("search.filters")}>
            <Page
                gap={22}
                footer={
                    <Row>
                        <Button kind="plain" title={t("search.reset")} onPress={reset} />
                        <ShowButton filters={counted} onPress={submit} />
                    </Row>
                }
            >
                <Section title={t("search.keywords")}>
                    <Field
                        control={control}
                        name="q"
                        label={t("search.keywords")}
                        hideLabel
                        icon="search"
                        placeholder={t("search.keywordsPlaceholder")}
                        autoCapitalize="none"
                        enterKeyHint="search"
                        onSubmitEditing={submit}
                    />
                </Section>
                {SECTIONS.map(([title, Control]) => (
                    <Section key={title} title={t(title)}>
                        <Control filters={filters} onChange={change} />
                    </Section>
                ))}
            </Page>
        </Screen>
    );
};

export default Filters;
