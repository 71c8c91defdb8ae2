import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../components/Banner";
import { BoardEnds } from "../components/BoardEnds";
import { FocusedStatusBar } from "../components/FocusedStatusBar";
import { ListRow } from "../components/ListRow";
import { NotPrivateBanner } from "../components/NotPrivateBanner";
import { CredentialsForm } from "../components/signIn/CredentialsForm";
import { OpenInApp } from "../components/signIn/OpenInApp";
import { ServerModal } from "../components/signIn/ServerModal";
import { UnsentBanners } from "../components/signIn/UnsentBanners";
import { Text } from "../components/Text";
import { defaultServerAddress } from "../device/defaultServer";
import { useServerAddress } from "../hooks/useServerAddress";
import { useSessionStore } from "../state/sessionStore";
import { colors, column, sheet, space } from "../theme";

// The picture gives way on a short screen, so that the button shows without scrolling.
const TALL_SCREEN = 760;

/** `route.params.invite` comes from a link. Each new one starts the form afresh. */
export function SignInScreen({ route }) {
  const invite = route.params?.invite;
  return <SignIn key={JSON.stringify(invite)} invite={invite} />;
}

function SignIn({ invite }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const address = useServerAddress();
  const endedBy = useSessionStore((session) => session.endedBy);
  // Anyone can send a link, so another server than the known one is taken only once the user has seen it.
  const offered = invite && (invite.server ?? defaultServerAddress());
  const wanted = offered || address;
  const [serverToConfirm, setServerToConfirm] = useState(wanted && wanted === address ? null : wanted);
  // Fixed at the start, since the keyboard changes the height.
  const [pictureWidth] = useState(height >= TALL_SCREEN ? 320 : 240);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar onDark />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.banner}>
          <BoardEnds width={pictureWidth} />
          <Text variant="title" role="heading" color={colors.onDark} style={styles.name}>
            {t("common.appName")}
          </Text>
          <Text variant="caption" color={colors.onDarkMuted} style={styles.centred}>
            {t("signIn.tagline")}
          </Text>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.sm }]}>
          {endedBy && <Banner tone="warning" text={t(`errors.${endedBy}`)} />}
          <UnsentBanners />
          <NotPrivateBanner />
          <CredentialsForm inviteCode={invite?.code} />
          {invite && <OpenInApp invite={{ code: invite.code, server: address }} />}
          <ListRow
            icon="server-outline"
            tone="neutral"
            title={t("signIn.server.title")}
            detail={address || t("signIn.server.notSet")}
            onPress={() => setServerToConfirm(address)}
          />
        </View>
      </ScrollView>
      {serverToConfirm !== null && <ServerModal address={serverToConfirm} onClose={() => setServerToConfirm(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  page: { ...column, flexGrow: 1 },
  banner: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  name: { marginTop: space.md, textAlign: "center" },
  centred: { textAlign: "center" },
  sheet: { ...sheet, gap: space.md, padding: space.lg, paddingTop: space.xl },
});
