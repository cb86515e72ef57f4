export function DateTimePicker({ mode, value, onChange, label }) {
  return (
    <input
      className="date-time"
      type={mode}
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
    />
  );
}
