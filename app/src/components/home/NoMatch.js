import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { isFiltered } from "./listing";

/** Home when there are bundles, but none to list. */
export function NoMatch({ filter, onClear }) {
  const { t } = useTranslation();
  if (!isFiltered(filter)) return <EmptyState icon="search-outline" title={t("home.allArchived")} />;
  const isAllReviewed = filter.task === "review" && !isFiltered({ ...filter, task: null });
  return (
    <EmptyState
      icon={isAllReviewed ? "checkmark-done-outline" : "search-outline"}
      title={t(isAllReviewed ? "review.done" : "home.noMatch")}
    >
      <Button kind="secondary" label={t(isAllReviewed ? "review.showAll" : "home.clearFilters")} onPress={onClear} />
    </EmptyState>
  );
}
