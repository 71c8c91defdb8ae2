import { useTranslation } from "react-i18next";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";

/** Under a list that is picked from: why a bundle was refused, and "Select all" of the `listed` beside a child button. */
export function SelectionBar({ selection, listed, children }) {
  const { t } = useTranslation();
  return (
    <>
      {selection.refusal && <Banner tone="danger" text={selection.refusal} />}
      <ButtonRow>
        <Button
          kind="secondary"
          label={t(selection.hasAll(listed) ? "loads.selectNone" : "loads.selectAll")}
          onPress={() => selection.toggleAll(listed)}
        />
        {children}
      </ButtonRow>
    </>
  );
}
