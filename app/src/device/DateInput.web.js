import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { colors, radius, space, TOUCH, type } from "../theme";

const STYLE = {
  boxSizing: "border-box",
  height: TOUCH,
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radius.control,
  background: colors.surface,
  color: colors.text,
  font: `${type.heading.fontSize}px system-ui, sans-serif`,
};

/** The browser's twin of DateInput.js. */
export function DateInput({ label, value, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value ? lightFormat(value, "yyyy-MM-dd") : ""}
      onChange={({ target }) => onChange(target.value ? parseISO(target.value) : null)}
      style={STYLE}
    />
  );
}
