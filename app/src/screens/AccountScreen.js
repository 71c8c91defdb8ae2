import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signOut, updateAccount, updateProfile } from "../api/account";
import { NameModal } from "../components/account/NameModal";
import { PasswordModal } from "../components/account/PasswordModal";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ConfirmModal } from "../components/ConfirmModal";
import { ListRow } from "../components/ListRow";
import { NotPrivateBanner } from "../components/NotPrivateBanner";
import { OfflineBanner } from "../components/OfflineBanner";
import { Screen } from "../components/Screen";
import { useOwnQueue } from "../hooks/useOwnQueue";
import { useServerAddress } from "../hooks/useServerAddress";
import { useOnline } from "../state/connectionStore";
import { useUnsentCount } from "../state/editsStore";
import { useAccount, useUser } from "../state/sessionStore";

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const account = useAccount();
  const online = useOnline();
  const address = useServerAddress();
  const unsentCount = useOwnQueue().length;
  const unsentEditCount = useUnsentCount(user.id);
  const [dialog, setDialog] = useState(null);
  const [passwordChanged, setPasswordChanged] = useState(false);
  const close = () => setDialog(null);
  const opens = (name) => ({ onPress: () => setDialog(name), disabled: !online });
  const companyRow = user.role === "supervisor" ? opens("company") : { tone: "neutral" };

  const signOutCautions = [
    unsentCount > 0 && t("account.unsentStay", { count: unsentCount }),
    unsentEditCount > 0 && t("unsent.atSignOut", { count: unsentEditCount }),
    !online && t("account.offlineSignOut"),
  ].filter(Boolean);
  const startSignOut = () => (signOutCautions.length > 0 ? setDialog("signOut") : signOut());

  return (
    <Screen
      title={t("account.title")}
      footer={<Button kind="danger" icon="log-out-outline" label={t("account.signOut")} onPress={startSignOut} />}
    >
      <OfflineBanner />
      <NotPrivateBanner />
      {passwordChanged && <Banner tone="success" text={t("account.passwordChanged")} />}
      <Card>
        <ListRow
          icon="person-outline"
          title={t("signIn.fields.displayName")}
          detail={user.displayName}
          {...opens("name")}
        />
        <ListRow icon="key-outline" title={t("account.changePassword")} {...opens("password")} />
        <ListRow icon="mail-outline" tone="neutral" title={t("signIn.fields.email")} detail={user.email} />
        <ListRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title={t("account.role")}
          detail={t(`team.roles.${user.role}`)}
        />
      </Card>
      <Card>
        {account && (
          <ListRow icon="business-outline" title={t("signIn.fields.name")} detail={account.name} {...companyRow} />
        )}
        <ListRow icon="server-outline" tone="neutral" title={t("signIn.server.title")} detail={address} />
      </Card>
      {dialog === "name" && (
        <NameModal
          label={t("signIn.fields.displayName")}
          name={user.displayName}
          onSave={(displayName) => updateProfile({ displayName })}
          onClose={close}
        />
      )}
      {dialog === "company" && (
        <NameModal
          label={t("signIn.fields.name")}
          name={account.name}
          onSave={(name) => updateAccount({ name })}
          onClose={close}
        />
      )}
      {dialog === "password" && <PasswordModal onChanged={() => setPasswordChanged(true)} onClose={close} />}
      <ConfirmModal
        visible={dialog === "signOut"}
        title={t("account.signOutQuestion")}
        text={signOutCautions.join(" ")}
        confirmLabel={t("account.signOut")}
        danger
        onConfirm={signOut}
        onCancel={close}
      />
    </Screen>
  );
}
