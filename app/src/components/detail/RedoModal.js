import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { commentSchema } from "../../../../core/validation.js";
import { Button } from "../Button";
import { FormField } from "../FormField";
import { SheetModal } from "../SheetModal";

const resolver = zodResolver(z.object({ comment: commentSchema }));

/** Asks for the comment that a redo request needs. It is mounted for each request, and so starts blank. */
export function RedoModal({ measurerName, busy, onSend, onClose, children }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { comment: "" } });
  return (
    <SheetModal
      visible
      title={t("detail.actions.requestRedo")}
      onClose={onClose}
      footer={<Button size="large" label={t("detail.sendRequest")} busy={busy} onPress={handleSubmit(onSend)} />}
    >
      <FormField
        control={control}
        name="comment"
        label={t("detail.comment")}
        hint={t("detail.commentHint", { name: measurerName })}
        multiline
        autoFocus
      />
      {children}
    </SheetModal>
  );
}
