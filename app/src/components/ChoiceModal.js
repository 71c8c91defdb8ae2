import { Chip, ChipGroup } from "./Chip";
import { SheetModal } from "./SheetModal";

/** A sheet of `options` ({value, label, icon}) that closes on the first tap. */
export function ChoiceModal({ title, options, value, onChoose, onClose, children, ...sheet }) {
  function choose(option) {
    onChoose(option.value);
    onClose();
  }
  return (
    <SheetModal title={title} onClose={onClose} {...sheet}>
      <ChipGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </ChipGroup>
      {children}
    </SheetModal>
  );
}
