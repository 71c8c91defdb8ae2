import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { forgetLosses } from "../../state/losses";
import { useWork } from "../../state/workStore";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ListRow } from "../ListRow";
import { SheetModal } from "../SheetModal";
import { Text } from "../Text";

const CODES_NAMED = 5;
const LOOKS = {
  gone: { icon: "close-circle-outline", tone: "danger" },
  setBack: { icon: "arrow-undo-outline", tone: "warning" },
};

function LossRow({ loss }) {
  const { t } = useTranslation();
  const format = useFormat(loss.units);
  const pieces = t("common.pieces", { count: loss.boardCount });
  const facts = [loss.species, pieces, format.amount(loss), t(`trade.statuses.${loss.status}`)];
  return (
    <ListRow
      {...LOOKS[loss.fate]}
      title={t(`server.losses.${loss.fate}`, { code: loss.bundleCode })}
      detail={facts.join(" · ")}
    />
  );
}

/** Names the bundles that a restore of the server took away or set back, until the user has dealt with them. */
export function LossesBanner() {
  const { t } = useTranslation();
  const { losses } = useWork();
  const [isOpen, setIsOpen] = useState(false);
  if (losses.length === 0) return null;

  const named = losses.slice(0, CODES_NAMED).map(({ bundleCode }) => bundleCode);
  const codes = [...named, ...(losses.length > CODES_NAMED ? ["…"] : [])].join(", ");
  function finish() {
    setIsOpen(false);
    forgetLosses();
  }

  return (
    <>
      <Banner
        tone="warning"
        title={t("server.losses.title")}
        text={t("server.losses.affected", { codes })}
        actionLabel={t("home.show")}
        onAction={() => setIsOpen(true)}
      />
      <SheetModal
        visible={isOpen}
        title={t("server.losses.title")}
        scroll={false}
        onClose={() => setIsOpen(false)}
        footer={<Button kind="secondary" label={t("server.losses.forget")} onPress={finish} />}
      >
        <FlatList
          data={losses}
          renderItem={({ item }) => <LossRow loss={item} />}
          ListHeaderComponent={<Text variant="caption">{t("server.losses.advice")}</Text>}
        />
      </SheetModal>
    </>
  );
}
