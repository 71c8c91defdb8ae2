import { useTranslation } from "react-i18next";
import { z } from "zod";
import { passwordSchema } from "../../../../core/validation.js";
import { changePassword } from "../../api/account";
import { PasswordField } from "../PasswordField";
import { EditModal } from "./EditModal";

const schema = z.object({ currentPassword: z.string(), newPassword: passwordSchema });

export function PasswordModal({ onChanged, onClose }) {
  const { t } = useTranslation();
  return (
    <EditModal
      title={t("account.changePassword")}
      schema={schema}
      initial={{ currentPassword: "", newPassword: "" }}
      onSave={(passwords) => changePassword(passwords).then(onChanged)}
      onClose={onClose}
    >
      {(control) => (
        <>
          <PasswordField control={control} name="currentPassword" label={t("account.currentPassword")} autoFocus />
          <PasswordField control={control} name="newPassword" label={t("account.newPassword")} isNew />
        </>
      )}
    </EditModal>
  );
}
