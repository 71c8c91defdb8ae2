import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Card } from "../Card";
import { Text } from "../Text";
import { SpokenCode } from "./SpokenCode";

/** A member's reset code, the one time that the server gives it, and what they do with it. */
export function ResetCode({ member, reset: { code, expiresAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <SpokenCode
        label={t("signIn.fields.resetCode")}
        code={code}
        caption={t("team.reset.validUntil", { date: format.dateTime(expiresAt) })}
        testID="reset-code"
      />
      <Text>{t("team.reset.steps", { button: t("signIn.forgotten"), email: member.email })}</Text>
    </Card>
  );
}
