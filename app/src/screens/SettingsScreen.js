import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES, LANGUAGES } from "../../../core/languages.js";
import { REFERENCE_TYPES, UNIT_SYSTEMS } from "../../../core/limits.js";
import { TAG_DPIS } from "../../../core/tag/layout.js";
import { updateAccount } from "../api/account";
import { Card } from "../components/Card";
import { Chip, ChipGroup } from "../components/Chip";
import { Screen } from "../components/Screen";
import { Segmented } from "../components/Segmented";
import { MarkerSide } from "../components/settings/MarkerSide";
import { NameList } from "../components/settings/NameList";
import { TeamTally } from "../components/settings/TeamTally";
import { Text } from "../components/Text";
import { useOnline } from "../state/connectionStore";
import { useAccount, useUser } from "../state/sessionStore";
import { changeSettings, useSettingsStore } from "../state/settingsStore";
import { chooseLanguage } from "../sync/language";

const LANGUAGE_CHOICES = ["device", ...LANGUAGES];
const TEAM_LIST_TITLES = { species: "settings.species.team", grades: "stock.grades.team" };

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const user = useUser();
  const account = useAccount();
  const online = useOnline();
  const languageNames = { device: t("settings.deviceLanguage"), ...LANGUAGE_NAMES };

  const choice = (name, values, labelKey, textKey) => (
    <Segmented
      label={t(labelKey)}
      options={values.map((value) => ({ value, label: t(`${textKey}.${value}`) }))}
      value={settings[name]}
      onChange={(value) => changeSettings({ [name]: value })}
    />
  );

  return (
    <Screen title={t("settings.title")}>
      <Card title={t("settings.language")}>
        <ChipGroup role="radiogroup" aria-label={t("settings.language")}>
          {LANGUAGE_CHOICES.map((language) => (
            <Chip
              key={language}
              role="radio"
              label={languageNames[language]}
              selected={settings.language === language}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </ChipGroup>
      </Card>
      <Card title={t("settings.newBundles")}>
        {choice("units", UNIT_SYSTEMS, "bundle.units", "bundle.unitSystems")}
        {choice("referenceType", REFERENCE_TYPES, "bundle.reference", "bundle.referenceTypes")}
        <Text variant="caption">{t("settings.newBundlesNote")}</Text>
      </Card>
      {user.role === "supervisor" && account && <TeamTally account={account} units={settings.units} online={online} />}
      <Card title={t("rule.printer")}>
        <Segmented
          hidesLabel
          label={t("rule.printer")}
          options={TAG_DPIS.map((dpi) => ({ value: dpi, label: t("rule.dpi", { dpi }) }))}
          value={settings.tagDpi}
          onChange={(tagDpi) => changeSettings({ tagDpi })}
        />
      </Card>
      {account?.markerSideMm && (
        <MarkerSide markerSideMm={account.markerSideMm} units={settings.units} online={online} />
      )}
      <NameList
        kind="species"
        title={t("settings.species.own")}
        note={t("settings.species.ownNote")}
        names={settings.speciesList}
        onChange={(speciesList) => changeSettings({ speciesList })}
      />
      {user.role === "supervisor" &&
        account &&
        Object.entries(TEAM_LIST_TITLES).map(([kind, titleKey]) => (
          <NameList
            key={kind}
            kind={kind}
            title={t(titleKey)}
            note={t(online ? "settings.species.teamNote" : "common.offline")}
            names={account[kind] ?? []}
            disabled={!online}
            onChange={(names) => updateAccount({ [kind]: names })}
          />
        ))}
    </Screen>
  );
}
