interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({label, isOn, onChange}: SwitchRowProps) {
  return (
    <label className="row">
      <span className="row-text">{label}</span>
      <input
        className="switch"
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
