import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { createInvite, revokeInvite } from "../api/team";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { EmptyState } from "../components/EmptyState";
import { ErrorBanner } from "../components/ErrorBanner";
import { ReplaceKeyBanner } from "../components/integration/ReplaceKeyBanner";
import { OfflineBanner } from "../components/OfflineBanner";
import { Screen } from "../components/Screen";
import { InviteCard } from "../components/team/InviteCard";
import { MemberModal } from "../components/team/MemberModal";
import { MemberRow } from "../components/team/MemberRow";
import { TeamLog } from "../components/team/TeamLog";
import { Text } from "../components/Text";
import { useTeam } from "../components/team/useTeam";
import { useOnline } from "../state/connectionStore";
import { useUser } from "../state/sessionStore";

function SupervisorsTeam({ user, navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { team, loadError, reload, change, busy, error } = useTeam();
  const [openMemberId, setOpenMemberId] = useState(null);
  const openMember = team?.users.find(({ id }) => id === openMemberId);
  const disabled = busy || !online;
  const page = useRef(null);
  const [qrCode, setQrCode] = useState(null);
  const qrInvite = team?.invites.find(({ code }) => code === qrCode) ?? team?.invites[0];

  async function invite() {
    await change(createInvite);
    setQrCode(null);
    page.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button size="large" icon="person-add-outline" label={t("team.invite")} disabled={disabled} onPress={invite} />
    </>
  );

  return (
    <Screen title={t("team.title")} footer={footer} scrollRef={page}>
      <OfflineBanner text={t("team.offline")} />
      <ErrorBanner error={online ? loadError : null} onRetry={reload} />
      {!team && !loadError && <EmptyState busy text={t("common.loading")} />}
      {team?.invites.map((open) => (
        <InviteCard
          key={open.code}
          invite={open}
          showsQr={open === qrInvite}
          onShowQr={() => setQrCode(open.code)}
          disabled={disabled}
          onRevoke={() => change(() => revokeInvite(open.code))}
        />
      ))}
      {team && (
        <ReplaceKeyBanner
          keyKnownTo={team.keyKnownTo}
          actionLabel={t("home.show")}
          onAction={() => navigation.navigate("Integration")}
        />
      )}
      {team && (
        <Card title={t("team.members", { count: team.users.length })}>
          {team.users.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isSelf={member.id === user.id}
              onPress={() => setOpenMemberId(member.id)}
            />
          ))}
          {team.users.length === 1 && <Text variant="caption">{t("team.alone")}</Text>}
        </Card>
      )}
      {team && <TeamLog latest={team.events} />}
      {openMember && (
        <MemberModal member={openMember} disabled={disabled} onChange={change} onClose={() => setOpenMemberId(null)} />
      )}
    </Screen>
  );
}

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  if (user.role === "supervisor") return <SupervisorsTeam user={user} navigation={navigation} />;
  return (
    <Screen title={t("team.title")}>
      <EmptyState icon="person-outline" title={t("team.nowMeasurer")} text={t("team.supervisorManages")}>
        <Button label={t("common.done")} onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}
