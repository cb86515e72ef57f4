import { Button } from '../Button.jsx';

export function SubmitButton({ form, label, kind = 'action', style }) {
  return (
    <Button
      isLarge
      kind={kind}
      label={label}
      isBusy={form.isBusy}
      onPress={form.submit}
      style={style}
    />
  );
}
