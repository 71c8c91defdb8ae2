import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import { Icon } from "../Icon";
import { IconBadge } from "../IconBadge";
import { Pill } from "../Pill";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const ROLE_LOOKS = {
  supervisor: { icon: "shield-checkmark-outline", tone: "accent" },
  measurer: { icon: "person-outline", tone: "info" },
};

export function MemberRow({ member, isSelf, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = ROLE_LOOKS[member.role];
  return (
    <Touchable testID="member" onPress={onPress} style={styles.row}>
      <IconBadge icon={icon} tone={member.active ? tone : "neutral"} size={48} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {isSelf ? t("team.you", { name: member.displayName }) : member.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {member.email}
        </Text>
        <View style={styles.pills}>
          <Pill label={t(`team.roles.${member.role}`)} tone={tone} />
          <Pill
            label={t(member.active ? "team.active" : "team.deactivated")}
            tone={member.active ? "success" : "danger"}
          />
        </View>
      </View>
      <Icon name="chevron-forward" size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
  words: { flex: 1, gap: 2 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 2 },
});
