import { useTranslation } from "react-i18next";
import { warningText } from "../../../../core/warnings.js";
import { Banner } from "../Banner";

export function Warnings({ codes }) {
  const { i18n } = useTranslation();
  return codes.map((code) => <Banner key={code} tone="warning" text={warningText(code, i18n.language)} />);
}
