interface ChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function ChipGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: ChipGroupProps<Option>) {
  return (
    <div className="chips" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option}
          aria-pressed={option === selectedOption}
          onClick={() => onSelect(option)}>
          {option}
        </button>
      ))}
    </div>
  );
}
