import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../state/sessionStore";
import { ChoiceModal } from "../ChoiceModal";
import { FormField } from "../FormField";
import { IconButton } from "../IconButton";

/** The grade: typed, or taken from the account's list. */
export function GradeField({ control, onChoose, style }) {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: "grade" });
  const grades = useAccount()?.grades ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const listButton = grades.length > 0 && (
    <IconButton icon="chevron-down" label={t("stock.grades.team")} onPress={() => setIsChoosing(true)} />
  );
  return (
    <>
      <FormField control={control} name="grade" label={t("trade.terms.grade")} right={listButton} style={style} />
      <ChoiceModal
        visible={isChoosing}
        title={t("stock.grades.team")}
        options={grades.map((grade) => ({ value: grade, label: grade }))}
        value={typed}
        onChoose={onChoose}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
