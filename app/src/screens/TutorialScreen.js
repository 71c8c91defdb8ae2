import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fetchCaptions, tutorialVideoUrl } from "../api/help";
import { Banner } from "../components/Banner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { Text } from "../components/Text";
import { useRequest } from "../hooks/useRequest";
import { colors, radius } from "../theme";

const CAPTION_CHECK_SECONDS = 0.25;

function prepare(player) {
  // The tutorials have no sound, and a browser starts only a muted video by itself.
  player.muted = true;
  player.timeUpdateEventInterval = CAPTION_CHECK_SECONDS;
}

function CaptionedVideo({ url, cues }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(url, prepare);
  const { currentTime } = useEvent(player, "timeUpdate", { currentTime: 0 });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const cue = cues.findLast(({ start }) => start <= currentTime) ?? cues[0];
  useEffect(() => void player.play(), [player]);

  if (status === "error") return <Banner tone="danger" text={t("help.tutorials.failed")} />;
  return (
    <>
      <View style={styles.stage}>
        <VideoView player={player} style={styles.video} playsInline fullscreenOptions={{ enable: false }} />
      </View>
      <View style={styles.caption}>
        <Text variant="strong" style={styles.words} aria-live="polite" testID="caption">
          {cue?.text}
        </Text>
      </View>
    </>
  );
}

export function TutorialScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { tutorial } = route.params;
  const captions = useRequest(() => fetchCaptions(tutorial, i18n.language));
  return (
    <Screen title={t(`help.tutorials.${tutorial}`)} scroll={false}>
      {captions.value ? (
        <CaptionedVideo url={tutorialVideoUrl(tutorial)} cues={captions.value} />
      ) : (
        <Pending {...captions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radius.panel, overflow: "hidden", backgroundColor: colors.text },
  video: { position: "absolute", width: "100%", height: "100%" },
  caption: { minHeight: 66, justifyContent: "center" },
  words: { textAlign: "center" },
});
