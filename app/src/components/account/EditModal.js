import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { SheetModal } from "../SheetModal";

/** A small form in a sheet that closes once `onSave(values)` has succeeded. `children(control)` gives its fields. */
export function EditModal({ title, schema, initial, onSave, onClose, children }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { run, busy, error } = useAction();
  const save = handleSubmit((values) => run(() => onSave(values).then(onClose)));
  return (
    <SheetModal
      visible
      title={title}
      onClose={onClose}
      footer={<Button size="large" label={t("common.save")} busy={busy} onPress={save} />}
    >
      {children(control)}
      <ErrorBanner error={error} />
    </SheetModal>
  );
}
